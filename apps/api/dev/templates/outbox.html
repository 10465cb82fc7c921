{% extends "base.html" %}
{% set channel_labels = {"sms": "Text", "voice": "Call", "push": "Push", "email": "Email"} %}
{% block title %}Sent messages{% endblock %}
{% block main_class %}wide{% endblock %}
{% block content %}
<span class="badge">Test gateway</span>
<h1>Sent messages</h1>
<p class="secondary">Texts, calls, pushes and email stop here, newest first. New ones appear by themselves.</p>
<form role="search">
  <label for="to">Sent to</label>
  <input id="to" name="to" type="search" value="{{ to }}" placeholder="Part of a phone number or email address" />
</form>
<div id="messages">
  {% for index, message in indexed_messages %}
  <article class="card">
    <header class="secondary">
      <span class="badge">{{ channel_labels[message.channel] }}</span>
      <p>{{ message.to }}</p>
      <time datetime="{{ message.sent_at.isoformat() }}">{{ message.sent_at.astimezone().strftime("%X") }}</time>
    </header>
    {% if message.title and message.channel in ("email", "push") %}<strong>{{ message.title }}</strong>{% endif %}
    <p class="body">{{ message.body | urlize }}</p>
    {% if message.attachment %}<p><a href="/messages/{{ index }}/attachment">{{ message.attachment.filename }}</a></p>{% endif %}
  </article>
  {% else %}
  <div class="card empty">
    <strong>{{ "Nothing was sent there" if to else "Nothing sent yet" }}</strong>
    <p class="secondary">Ask for a sign-in code in the app and it will show here.</p>
  </div>
  {% endfor %}
</div>
<script>
  const POLL_INTERVAL_MS = 2000;

  async function refreshMessages() {
    const response = await fetch(location.href);
    const page = new DOMParser().parseFromString(await response.text(), "text/html");
    const [current, latest] = [document, page].map((root) => root.getElementById("messages"));
    // Redrawing an unchanged list would clear the selection of a code being copied.
    if (!current.isEqualNode(latest)) current.replaceWith(latest);
  }

  setInterval(() => refreshMessages().catch(console.warn), POLL_INTERVAL_MS);
</script>
{% endblock %}
