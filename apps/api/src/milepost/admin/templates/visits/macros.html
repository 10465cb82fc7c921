{# The search box appears only when the dropdown cannot hold every center. #}
{% macro center_picker(picker, form_id, empty_label) %}
  {% if picker.is_truncated or picker.search %}
    <input class="form-control" type="search" name="center_search" value="{{ picker.search }}" form="{{ form_id }}" maxlength="200" placeholder="Find a center" aria-label="Find a center by name, address or code">
  {% endif %}
  <select class="form-select" name="center_id" id="center" form="{{ form_id }}" aria-label="Center" data-submit-on-change>
    {% if not picker.search %}<option value="">{{ empty_label }}</option>
    {% elif not picker.selected %}<option value="">{{ "Choose a match…" if picker.name_by_id else "No center matches" }}</option>{% endif %}
    {% for id, name in picker.name_by_id.items() %}<option value="{{ id }}" {% if picker.selected and id == picker.selected.id %}selected{% endif %}>{{ name }}</option>{% endfor %}
    {% if picker.is_truncated %}<option disabled>Search to see more…</option>{% endif %}
  </select>
{% endmacro %}
