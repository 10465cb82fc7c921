{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}These set each account’s next service date and lockout date. Clients with no visit booked are warned 7, 3 and 1 days before a lockout, and on the day.{% endblock %}
{% block content %}
<div class="card">
  {% call ui.table(["Program", "Calibration every", "Grace period", "Lockout after", ""]) %}
    {% for program_type in program_types %}
      {% set policy = policies.get(program_type) %}
      <tr>
        <td class="fw-semibold">{{ program_type | label }} {% if not policy %}{{ ui.badge("Not set", "warning") }}{% endif %}</td>
        {% if policy %}
          {% for day_count in [policy.interval_days, policy.grace_days, policy.interval_days + policy.grace_days] %}
            <td>{{ day_count | count_of("day") }}</td>
          {% endfor %}
        {% else %}
          <td class="text-secondary" colspan="3">No service dates or lockout warnings</td>
        {% endif %}
        <td class="row-actions">
          {% if policy %}{{ ui.dialog_link("/admin/service-intervals/remove?program=%s" % program_type, "Remove") }}{% endif %}
          {{ ui.dialog_link("/admin/service-intervals/edit?program=%s" % program_type, "Edit" if policy else "Set interval") }}
        </td>
      </tr>
    {% endfor %}
  {% endcall %}
</div>
{% endblock %}
