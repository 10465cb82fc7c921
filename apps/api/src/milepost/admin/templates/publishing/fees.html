{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}A visit’s fee is charged when you complete it. The monthly fee starts at installation.{% endblock %}
{% block content %}
<div class="card">
  {% call ui.table(["Program", ">Monthly fee", ">Installation", ">Calibration", ">Removal", ">Unlock code", ""]) %}
    {% for program_type, prices in prices_by_program.items() %}
      {% set fee = fees.get(program_type) %}
      <tr>
        <td class="fw-semibold text-nowrap">{{ program_type | label }} {% if not fee %}{{ ui.badge("Not set", "warning") }}{% endif %}</td>
        {% for name in price_labels %}
          <td class="text-end">{{ (fee[name] if fee and name in prices.model_fields else none) | money }}</td>
        {% endfor %}
        <td class="row-actions">{{ ui.dialog_link("/admin/fees/edit?program=%s" % program_type, "Edit" if fee else "Set fees") }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
</div>
{% endblock %}
