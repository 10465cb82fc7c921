{% extends "publishing/rows_form.html" %}
{% block row_actions %}
  <button class="btn btn-sm" type="button" data-row-action="moveUp">Move up</button>
  <button class="btn btn-sm" type="button" data-row-action="moveDown">Move down</button>
{% endblock %}
{% block row_inputs %}
  <div class="field-grid question-inputs">{{ render_inputs(["key", "label", "label_es", "type", "required"]) }}</div>
  <div class="field-grid choice-inputs">{{ render_inputs(["options", "options_es"]) }}</div>
  <details class="mt-3" {% if row.hint or row.hint_es or row.prefill or row.pattern %}open{% endif %}>
    <summary>More options</summary>
    <div class="field-grid">{{ render_inputs(["hint", "hint_es", "prefill", "pattern"]) }}</div>
  </details>
{% endblock %}
