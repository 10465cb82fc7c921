{% import "macros/ui.html" as ui with context %}
{% macro status_badge(run) %}
  {%- set tones = {"checking": "primary", "importing": "primary", "ready": "warning", "completed": "success", "failed": "danger"} -%}
  {{ ui.badge("Ready to import" if run.status == "ready" else run.status | label, tones.get(run.status, "muted")) }}
{% endmacro %}
