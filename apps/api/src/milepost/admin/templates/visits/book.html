{% extends "form.html" %}
{% import "macros/ui.html" as ui with context %}
{% from "visits/macros.html" import center_picker %}
{% block content %}
{{ super() }}
<form id="slot-filter"><input type="hidden" name="next" value="{{ return_url }}"></form>
{% endblock %}
{% block fields %}
<div class="d-flex toolbar mb-3">
  <select class="form-select" name="kind" id="kind" form="slot-filter" aria-label="Kind of visit" data-submit-on-change>
    {% for option in kinds %}<option value="{{ option }}" {% if option == kind %}selected{% endif %}>{{ option | visit_title(account.program_type) }}</option>{% endfor %}
  </select>
  {{ center_picker(centers, "slot-filter", "Choose a center…") }}
  <input class="form-control" type="date" name="day" value="{{ day }}" form="slot-filter" aria-label="First day">
  <button class="btn" form="slot-filter">Show times</button>
</div>
{% if errors.slot_id %}{{ ui.notice("Choose a time.", "danger", "alert") }}{% endif %}
{% if booked %}
  <div class="notice tone-primary align-items-center mb-0">
    <span class="flex-fill">This client already has {{ booked.name }} at {{ booked.center.name }}.</span>
    <a class="btn btn-sm btn-primary" href="/admin/visits/{{ booked.visit.id }}/move?center_id={{ (center or booked.center).id }}">Move it</a>
  </div>
{% else %}
  {% include "visits/slots.html" %}
{% endif %}
{% endblock %}
{% block submit %}{% if slots_by_day and not booked %}{{ super() }}{% endif %}{% endblock %}
