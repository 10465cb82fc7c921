{% import "macros/ui.html" as ui with context %}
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
