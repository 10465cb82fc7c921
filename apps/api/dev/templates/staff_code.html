{% extends "base.html" %}
{% block title %}Staff code{% endblock %}
{% block content %}
<span class="badge">Test authenticator</span>
<h1>Staff sign-in</h1>
<p class="secondary">Enter these in the <a href="/admin/" target="back-office">back office</a>. A code works once, and a new one shows here every 30 seconds.</p>
<dl class="card">
  <dt>Email</dt><dd>{{ login.email }}</dd>
  <dt>Password</dt><dd>{{ login.password }}</dd>
  <dt>Authenticator code</dt><dd class="code">{{ code }}</dd>
</dl>
{% endblock %}
