{% extends "access/sign_in.html" %}
{% block introduction %}
<p class="text-secondary">{{ email }}</p>
<input type="email" value="{{ email }}" autocomplete="username" hidden>
<p>Scan this with an authenticator app, then choose a password and enter the app’s 6-digit code.</p>
<div class="text-center">
  <img class="rounded" src="{{ qr_code }}" alt="QR code for an authenticator app">
  <p class="meta mt-2">Or type this key:<br><code id="totp-secret">{{ secret }}</code></p>
</div>
{% endblock %}
