{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block breadcrumb %}{{ ui.back_link("/admin/centers", "Centers") }}{% endblock %}
{% block heading %}{{ center.name }} {% include "publishing/center_status.html" %}{% endblock %}
{% block subtitle %}{{ center.address_text }}{% endblock %}
{% block content %}
{% macro clock_time(value) %}{{ value.strftime("%I:%M %p").lstrip("0") }}{% endmacro %}
<div class="with-aside">
  <section class="card">
    <div class="card-header">
      <h2 class="card-title">Weekly hours</h2>
      <a class="btn btn-sm {{ 'btn-primary' if not templates }}" href="/admin/centers/{{ center.id }}/hours">{{ "Edit hours" if templates else "Set hours" }}</a>
    </div>
    {% if templates %}
      {% call ui.table(["Day", "Hours", ">Minutes per visit", ">Clients at a time"]) %}
        {% for weekday, weekday_label in weekday_labels.items() %}
          {% for template in templates if template.weekday == weekday %}
            <tr>
              <td class="fw-semibold">{{ weekday_label }}</td>
              <td>{{ clock_time(template.opens_at) }} – {{ clock_time(template.closes_at) }}</td>
              <td class="text-end">{{ template.slot_duration_min }}</td>
              <td class="text-end">{{ template.capacity }}</td>
            </tr>
          {% else %}
            <tr><td class="fw-semibold">{{ weekday_label }}</td><td class="text-secondary" colspan="3">Closed</td></tr>
          {% endfor %}
        {% endfor %}
      {% endcall %}
    {% else %}
      {{ ui.empty("No hours yet", "Clients cannot book here until you set them.", "fa-solid fa-clock") }}
    {% endif %}
  </section>
  <div class="stack">
    <section class="card">
      <div class="card-header">
        <h2 class="card-title">Closed dates</h2>
        {{ ui.dialog_link("/admin/centers/closed-dates/new/%s" % center.id, "Close a day") }}
      </div>
      <div class="card-body stack">
        {% for closed_date in closed_dates | sort(attribute="closed_on") %}
          <div class="d-flex align-items-center justify-content-between">
            {{ closed_date.closed_on.strftime("%a") }}, {{ closed_date.closed_on | date }}
            {{ ui.dialog_link("/admin/centers/closed-dates/%s/reopen" % closed_date.id, "Reopen") }}
          </div>
        {% else %}
          <div class="text-secondary">None coming up.</div>
        {% endfor %}
      </div>
    </section>
    <section class="card">
      <div class="card-header">
        <h2 class="card-title">Details</h2>
        <a class="btn btn-sm" href="/admin/centers/{{ center.id }}/edit">Edit details</a>
      </div>
      <div class="card-body">
        <dl class="facts">
          {{ ui.fact("Phone", center.phone | contact) }}
          {{ ui.fact("Time zone", time_zone_labels.get(center.time_zone, center.time_zone)) }}
          {{ ui.fact("Services", center.services | labels) }}
          {{ ui.fact("Coordinates", "%.4f, %.4f" % (center.lat, center.lng)) }}
          {{ ui.fact("Code", center.external_code) }}
        </dl>
      </div>
    </section>
  </div>
</div>
{% endblock %}
