{% extends "publishing/rows_form.html" %}
{% block row_inputs %}
  <div class="field-grid">{{ render_inputs(["weekdays"]) }}</div>
  <div class="field-grid period-inputs">{{ render_inputs(["opens_at", "closes_at", "slot_duration_min", "capacity"]) }}</div>
{% endblock %}
