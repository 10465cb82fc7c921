{% macro titles(item) %}
  <div class="fw-semibold">{{ item.title }}</div>
  {% if item.title_es %}<div class="meta" lang="es">{{ item.title_es }}</div>{% else %}<div class="meta">No Spanish title</div>{% endif %}
{% endmacro %}
