{% extends "base.html" %}
{% block title %}Outbox{% endblock %}
{% block content %}
<span class="badge">Test gateway</span>
<h1>Outbox</h1>
<p class="secondary">Texts, calls, pushes and email, newest first. Reload to see new ones.</p>
<form>
  <label for="to">Sent to</label>
  <input id="to" name="to" type="search" value="{{ to }}" placeholder="+12145550101 or name@example.com" />
</form>
{% for message in messages %}
<article class="row">
  <p class="secondary"><span class="badge">{{ message.channel }}</span> {{ message.to }}</p>
  {% if message.title %}<strong>{{ message.title }}</strong>{% endif %}
  <p class="body">{{ message.body }}</p>
  {% if message.attachment %}<p class="secondary">Attached: {{ message.attachment.filename }}</p>{% endif %}
</article>
{% else %}
<h2>Nothing sent yet</h2>
<p class="secondary">Ask for a sign-in code in the app and it will show here.</p>
{% endfor %}
{% endblock %}
