{% extends "form.html" %}
{% import "macros/ui.html" as ui with context %}
{% block content %}
{{ super() }}
<form id="slot-filter"><input type="hidden" name="next" value="{{ return_url }}"></form>
{% endblock %}
{% block fields %}
<div class="d-flex toolbar mb-3">
  <select class="form-select" name="kind" form="slot-filter" aria-label="Kind of visit" data-submit-on-change>
    {% for option in kinds %}<option value="{{ option }}" {% if option == kind %}selected{% endif %}>{{ option | visit_title(account.program_type) }}</option>{% endfor %}
  </select>
  <select class="form-select" name="center_id" form="slot-filter" aria-label="Center" data-submit-on-change>
    <option value="">Choose a center…</option>
    {% for option in centers %}<option value="{{ option.id }}" {% if center and option.id == center.id %}selected{% endif %}>{{ option.name }}</option>{% endfor %}
  </select>
  <input class="form-control" type="date" name="day" value="{{ day }}" form="slot-filter" aria-label="First day">
  <button class="btn" form="slot-filter">Show times</button>
</div>
{% if errors.slot_id %}{{ ui.notice("Choose a time.", "danger", "alert") }}{% endif %}
{% for slot_day, slots in slots_by_day.items() %}
  <fieldset class="slot-day">
    <legend class="form-label">
      {{ slot_day.strftime("%A") }}, {{ slot_day | date }}
      {% if account.lockout_on and slot_day > account.lockout_on %}{{ ui.badge("After lockout", "warning") }}{% endif %}
    </legend>
    {% for slot in slots %}
      <label class="slot"><input type="radio" name="slot_id" value="{{ slot.id }}" required>{{ slot.starts_at | time(center.time_zone) }}</label>
    {% endfor %}
  </fieldset>
{% else %}
  {% if center %}{{ ui.empty("No open times in these 7 days", "Try a later day or another center.", "fa-solid fa-calendar") }}
  {% else %}{{ ui.empty("Choose a center", "Its open times will show here.", "fa-solid fa-location-dot") }}{% endif %}
{% endfor %}
{% endblock %}
{% block submit %}{% if slots_by_day %}{{ super() }}{% endif %}{% endblock %}
