{% macro figure(label, value, note, is_urgent=false) %}
  <div>
    <dt class="text-secondary fw-normal">{{ label }}</dt>
    <dd class="figure-value">{{ value }}</dd>
    <dd class="{{ 'text-danger fw-semibold' if is_urgent else 'text-secondary' }}">{{ note }}</dd>
  </div>
{% endmacro %}
<dl class="card figures">
  {% if account.balance_cents > 0 %}
    {% set is_late = account.next_due_date and account.next_due_date < today %}
    {% set due_note = ("Was due " if is_late else "Due ") ~ account.next_due_date | date if account.next_due_date else "Due now" %}
    {{ figure("Balance", account.balance_cents | money, due_note, is_late) }}
  {% else %}
    {{ figure("Balance", account.balance_cents | money, "In credit" if account.balance_cents else "Nothing due") }}
  {% endif %}
  {% if autopay and autopay.enabled %}{{ figure("Autopay", "On", "Next on " ~ autopay.next_run_on | date) }}
  {% else %}{{ figure("Autopay", "Off", "The client sets it in the app") }}{% endif %}
  {% if account.lockout_on %}
    {% set lockout_note = ("Locked out since " if account.lockout_on < today else "Lockout on ") ~ account.lockout_on | date %}
    {{ figure("Next service", account.next_service_on | date, lockout_note, (account.lockout_on - today).days <= 7) }}
  {% else %}{{ figure("Next service", "None", "No lockout date") }}{% endif %}
  {% if account.term_ends_on %}{{ figure("Term ends", account.term_ends_on | date, "From " ~ account.term_starts_on | date) }}
  {% else %}{{ figure("Term ends", "Not set", "Progress is hidden in the app") }}{% endif %}
</dl>
