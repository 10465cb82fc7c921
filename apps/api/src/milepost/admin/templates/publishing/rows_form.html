{# A form with a `row_list`. The block `row_inputs` lays out one row. #}
{% extends "form.html" %}
{% import "macros/forms.html" as forms with context %}
{% set row_list = form.row_list %}
{% set rows_error = errors.get(row_list.name) %}
{% set form_errors = ([rows_error] if rows_error else ["Nothing was saved. Check the messages below."]) if errors else form_errors %}
{% block head %}<script defer src="/admin/static/rows.js"></script>{% endblock %}
{% block after_fields %}
  {% macro render_row(row_id, row) %}
    {% macro render_inputs(names) %}
      {% for form_field in row_list.fields if form_field.name in names %}
        {{ forms.field(row_list.build_field(row_id, form_field), row.get(form_field.name), row_list.find_error(errors, row_id, form_field.name)) }}
      {% endfor %}
    {% endmacro %}
    {% set row_error = errors.get(row_list.name ~ "." ~ row_id) %}
    <fieldset class="editor-row" data-row>
      <input type="hidden" name="{{ row_list.name }}" value="{{ row_id }}">
      <legend>{{ row_list.row_label }}</legend>
      <div class="editor-row-actions">
        {% block row_actions %}{% endblock %}
        <button class="btn btn-sm" type="button" data-row-action="remove">Remove</button>
      </div>
      {% if row_error %}<div class="field-error" role="alert">{{ row_error }}</div>{% endif %}
      {% block row_inputs scoped %}{% endblock %}
    </fieldset>
  {% endmacro %}
  <div class="editor-rows" id="rows">
    {% for row in values[row_list.name] %}{{ render_row(loop.index0, row) }}{% endfor %}
  </div>
  <template id="new-row">{{ render_row("NEW_ROW_ID", row_list.new_row) }}</template>
  <button class="btn mt-3" type="button" id="add-row">Add a {{ row_list.row_label | lower }}</button>
{% endblock %}
