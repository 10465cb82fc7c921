{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}Every change, sign-in and opened document. Entries cannot be edited or removed.{% endblock %}
{% block content %}
<div class="card">
  <form class="card-header toolbar">
    <select class="form-select" name="staff_id" aria-label="Staff member">
      <option value="">All staff</option>
      {% for member in members %}
        <option value="{{ member.id }}" {% if member.id == filters.staff_id %}selected{% endif %}>{{ member.name }}</option>
      {% endfor %}
    </select>
    <input class="form-control" name="account_number" value="{{ filters.account_number or '' }}" placeholder="Account number" aria-label="Account number">
    <button class="btn">Filter</button>
  </form>
  {% if page.rows %}
    {% include "rows/activity.html" %}
  {% else %}
    {{ ui.empty("No entries", "Try another staff member or account number.", "fa-solid fa-magnifying-glass") }}
  {% endif %}
  {{ ui.pager(page) }}
</div>
{% endblock %}
