{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{# One table for each of `programs`, with its `items`. The block `cells` renders one `item`. #}
{% block content %}
<div class="stack">
  {% for program_type in programs %}
    {% set program_items = items | selectattr("program_type", "eq", program_type) | list %}
    <section class="card program-list">
      <div class="card-header"><h2 class="card-title">{{ program_type | label }}</h2></div>
      {% if program_items %}
        {% call ui.table(headings) %}
          {% for item in program_items %}<tr>{% block cells scoped %}{% endblock %}</tr>{% endfor %}
        {% endcall %}
      {% else %}
        <div class="card-body text-secondary">{{ empty_text }}</div>
      {% endif %}
    </section>
  {% endfor %}
</div>
{% endblock %}
