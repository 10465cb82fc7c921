{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}Where clients book installations, calibrations and removals.{% endblock %}
{% block actions %}<a class="btn btn-primary" href="/admin/centers/new">Add a center</a>{% endblock %}
{% block content %}
<div class="card">
  {% if page.rows or search %}
    <form class="card-header toolbar" role="search" aria-label="Centers">
      <input class="form-control" type="search" name="search" value="{{ search }}" maxlength="200" placeholder="Name, address or code" aria-label="Name, address or code">
      <button class="btn">Search</button>
    </form>
  {% endif %}
  {% if page.rows %}
    {% call ui.table(["Center", "Code", "Phone", "Services", "Status"]) %}
      {% for center in page.rows %}
        <tr>
          <td><a class="fw-semibold" href="/admin/centers/{{ center.id }}">{{ center.name }}</a><div class="meta">{{ center.address_text }}</div></td>
          <td>{{ center.external_code | text }}</td>
          <td class="text-nowrap">{{ center.phone | contact }}</td>
          <td>{{ center.services | labels }}</td>
          <td>{% include "publishing/center_status.html" %}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% elif search %}
    {{ ui.empty("No center matches", "Try a part of its name or address.", "fa-solid fa-magnifying-glass") }}
  {% else %}
    {{ ui.empty("No centers yet", "Add one and publish its hours, so that clients can enroll.", "fa-solid fa-location-dot") }}
  {% endif %}
  {{ ui.pager(page) }}
</div>
{% endblock %}
