{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}{{ day.strftime("%A") }}, {{ day | date }}. Times are each center’s own.{% endblock %}
{% block actions %}
  {% if day != today %}<a class="btn" href="?center_id={{ center_id or '' }}">Today’s visits</a>{% endif %}
  <a class="btn" href="?day={{ previous_day }}&center_id={{ center_id or '' }}">Previous day</a>
  <a class="btn" href="?day={{ next_day }}&center_id={{ center_id or '' }}">Next day</a>
{% endblock %}
{% block content %}
<div class="card">
  <form class="card-header toolbar">
    <input class="form-control" type="date" name="day" value="{{ day }}" aria-label="Day">
    <select class="form-select" name="center_id" id="center" aria-label="Center" data-submit-on-change>
      <option value="">All centers</option>
      {% for id, name in center_names %}<option value="{{ id }}" {% if id == center_id %}selected{% endif %}>{{ name }}</option>{% endfor %}
    </select>
    <button class="btn">Show</button>
  </form>
  {% if page.rows %}{% include "rows/visits.html" %}
  {% else %}{{ ui.empty("No visits on this day", "Book one from the client’s account.", "fa-solid fa-calendar") }}{% endif %}
  {{ ui.pager(page) }}
</div>
{% endblock %}
