{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}The app shows clients only what you publish. Repeat fees, forms and documents for each program that you offer.{% endblock %}
{% block content %}
<ol class="card list-group list-group-flush">
  {% for step, is_done in setup_steps %}
    <li class="list-group-item d-flex align-items-center gap-3 py-3">
      <span class="icon-tile fw-semibold tone-{{ 'success' if is_done else 'muted' }}" aria-hidden="true">
        {% if is_done %}<i class="fa-solid fa-check"></i>{% else %}{{ loop.index }}{% endif %}
      </span>
      <div class="flex-fill">
        <a class="fw-semibold" href="{{ step.url }}">{{ step.title }}</a>
        <div class="text-secondary">{{ step.purpose }}</div>
      </div>
      {% if is_done %}{{ ui.badge("Done", "success") }}
      {% elif step.is_optional %}{{ ui.badge("Optional") }}
      {% else %}{{ ui.badge("To do", "warning") }}{% endif %}
    </li>
  {% endfor %}
</ol>
{% endblock %}
