{% extends "form.html" %}
{% import "macros/ui.html" as ui with context %}
{% block before_fields %}
<div class="thread">
  {% for note in thread %}
    <div class="thread-note {% if note.author == 'staff' %}is-staff{% endif %}">
      <div class="user-text">{{ note.body }}</div>
      <div class="meta">{{ note.author | label }} · {{ note.created_at | instant }}</div>
    </div>
  {% endfor %}
</div>
{% endblock %}
