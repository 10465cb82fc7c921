{% macro tokens(request_id) %}
  {{ csrf_input(request) }}
  <input type="hidden" name="request_id" value="{{ request_id or generate_request_id() }}">
{% endmacro %}

{% macro error_summary(messages) %}
  {% from "macros/ui.html" import notice %}
  {% for message in messages or [] %}{{ notice(message, "danger", "alert") }}{% endfor %}
{% endmacro %}

{% macro fields(form_fields, values, errors) %}
  <div class="field-grid">
    {% for form_field in form_fields %}{{ field(form_field, values.get(form_field.name), errors.get(form_field.name)) }}{% endfor %}
  </div>
{% endmacro %}

{% macro field(form_field, value, error) %}
  {% set id = "field-" ~ form_field.name %}
  {% if form_field.kind == "hidden" %}
    <input type="hidden" name="{{ form_field.name }}" value="{{ '' if value is none else value }}">
  {% else %}
    <div class="field {% if form_field.is_half_width %}field-half{% endif %}">
      {% if form_field.kind == "checkbox" %}
        <label class="form-check mb-0">
          <input class="form-check-input" type="checkbox" name="{{ form_field.name }}" aria-describedby="{{ id }}-help" {% if value %}checked{% endif %}>
          <span class="form-check-label">{{ form_field.label }}</span>
        </label>
      {% elif form_field.kind in ("radio", "checkboxes") %}
        {{ choice_group(form_field, id, value) }}
      {% else %}
        <label class="form-label" for="{{ id }}">
          {{- form_field.label }}{% if form_field.is_optional %} <span class="meta">(optional)</span>{% endif -%}
        </label>
        {{ control(form_field, id, "" if value is none else value, error) }}
      {% endif %}
      <div id="{{ id }}-help">
        {% if error %}<div class="field-error" role="alert">{{ error }}</div>
        {% elif form_field.hint %}<div class="meta mt-1">{{ form_field.hint }}</div>{% endif %}
      </div>
    </div>
  {% endif %}
{% endmacro %}

{% macro choice_group(form_field, id, value) %}
  {% set is_radio = form_field.kind == "radio" %}
  {% set selected = ([value] if is_radio else value or []) | map("string") | list %}
  <fieldset aria-describedby="{{ id }}-help">
    <legend class="form-label">{{ form_field.label }}</legend>
    {% for choice, label in form_field.choices.items() %}
      <label class="form-check mb-1">
        <input class="form-check-input" type="{{ 'radio' if is_radio else 'checkbox' }}" name="{{ form_field.name }}" value="{{ choice }}"
               {% if choice | string in selected %}checked{% endif %} {% if is_radio and not form_field.is_optional %}required{% endif %}>
        <span class="form-check-label">{{ label }}</span>
      </label>
    {% endfor %}
  </fieldset>
{% endmacro %}

{% macro control(form_field, id, value, error) %}
  {% set kind = form_field.kind %}
  {% set attributes = dict({
    "id": id,
    "name": form_field.name,
    "class": ("form-select" if kind == "select" else "form-control") ~ (" is-invalid" if error else ""),
    "autocomplete": "one-time-code" if kind == "code" else form_field.autocomplete,
    "required": none if form_field.is_optional else "",
    "aria-invalid": "true" if error else none,
    "aria-describedby": id ~ "-help",
  }, **form_field.attributes) | xmlattr %}
  {% if kind == "select" %}
    <select {{ attributes }}>
      <option value="">{{ "None" if form_field.is_optional else "Choose…" }}</option>
      {% for choice, label in form_field.choices.items() %}
        <option value="{{ choice }}" {% if choice | string == value | string %}selected{% endif %}>{{ label }}</option>
      {% endfor %}
    </select>
  {% elif kind == "textarea" %}
    <textarea {{ attributes }} rows="3">{{ value }}</textarea>
  {% elif kind == "money" %}
    <div class="input-icon"><span class="input-icon-addon">$</span><input {{ attributes }} inputmode="decimal" value="{{ value }}"></div>
  {% elif kind == "code" %}
    <input {{ attributes }} inputmode="numeric">
  {% elif kind in ("password", "file") %}
    <input {{ attributes }} type="{{ kind }}">
  {% else %}
    <input {{ attributes }} type="{{ kind }}" value="{{ value }}">
  {% endif %}
{% endmacro %}
