{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% from "visits/macros.html" import center_picker %}
{% block subtitle %}{{ day.strftime("%A") }}, {{ day | date }}. Times are each center’s own.{% endblock %}
{% block actions %}
  {% if day != today %}<a class="btn" href="?center_id={{ center_id or '' }}">Today’s visits</a>{% endif %}
  <a class="btn" href="?day={{ previous_day }}&center_id={{ center_id or '' }}">Previous day</a>
  <a class="btn" href="?day={{ next_day }}&center_id={{ center_id or '' }}">Next day</a>
{% endblock %}
{% block content %}
<div class="card">
  <form class="card-header toolbar" id="day-filter">
    <input class="form-control" type="date" name="day" value="{{ day }}" aria-label="Day">
    {{ center_picker(centers, "day-filter", "All centers") }}
    <button class="btn">Show</button>
  </form>
  {% if page is none %}
    {{ ui.empty("Choose a center", "Or clear the search to see every center’s visits.", "fa-solid fa-location-dot") }}
  {% elif page.rows %}
    {% include "rows/visits.html" %}
    {{ ui.pager(page) }}
  {% else %}
    {{ ui.empty("No visits on this day", "Book one from the client’s account.", "fa-solid fa-calendar") }}
  {% endif %}
</div>
{% endblock %}
