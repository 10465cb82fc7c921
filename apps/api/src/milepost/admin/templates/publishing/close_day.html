{% extends "publishing/reviewed_form.html" %}
{% block review %}
  <p class="fw-semibold">{{ review.day.strftime("%A") }}, {{ review.day | date }}</p>
  {% if review.visit_count %}
    <div class="notice tone-warning mb-0">
      This cancels {{ review.visit_count | count_of("booked visit") }}. Each client is told and asked to book again.
    </div>
  {% else %}
    <div class="notice tone-muted mb-0">No visits are booked for this day.</div>
  {% endif %}
{% endblock %}
{% block confirm_class %}btn-danger{% endblock %}
{% block confirm_label %}Close day{% if review.visit_count %} and cancel {{ review.visit_count | count_of("visit") }}{% endif %}{% endblock %}
