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
    {% call ui.table(["When", "Who", "What", "Account"]) %}
      {% for entry, staff_name, account_number in page.rows %}
        <tr>
          <td class="text-nowrap">{{ entry.created_at | instant }}</td>
          <td>{{ staff_name or "Command line" }}<div class="meta">{{ entry.ip_address or "" }}</div></td>
          <td>{{ entry.summary }}<div class="meta">{{ entry.action }}</div></td>
          <td class="text-nowrap">{% if account_number %}<a href="/admin/accounts/{{ entry.account_id }}">{{ account_number }}</a>{% endif %}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.empty("No entries", "Try another staff member or account number.", "fa-solid fa-magnifying-glass") }}
  {% endif %}
  {{ ui.pager(page) }}
</div>
{% endblock %}
