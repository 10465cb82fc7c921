{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% set is_spanish = submission.language == "es" %}
{% block breadcrumb %}{{ ui.back_link("/admin/accounts/%s?tab=forms" % account.id, account.holder_name or account.account_number) }}{% endblock %}
{% block subtitle %}Version {{ definition.version }} · signed {{ submission.submitted_at | instant }} in {{ "Spanish" if is_spanish else "English" }}{% endblock %}
{% block content %}
<div class="card">
  {% if definition.body %}<div class="card-body user-text">{{ (is_spanish and definition.body_es) or definition.body }}</div>{% endif %}
  {% call ui.table(["Question", "Answer"]) %}
    {% for form_field in form_fields %}
      {% set answer = submission.answers.get(form_field.key) %}
      <tr>
        <td class="w-50 text-secondary">{{ form_field.label }}</td>
        <td class="fw-semibold user-text">
          {%- if form_field.type == "checkbox" %}{{ "Yes" if answer else "No" }}
          {%- else %}{% for option in form_field.options if option.value == answer %}{{ option.label }}{% else %}{{ (answer or none) | text }}{% endfor %}{% endif -%}
        </td>
      </tr>
    {% endfor %}
  {% endcall %}
</div>
{% endblock %}
