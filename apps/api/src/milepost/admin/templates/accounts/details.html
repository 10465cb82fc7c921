{% import "macros/ui.html" as ui with context %}
<section class="card">
  <div class="card-header"><h2 class="card-title">Account details</h2></div>
  <dl class="card-body facts">
    {{ ui.fact("Born", account.holder_dob | date) }}
    {{ ui.fact("License ends in", account.licence_last4) }}
    {{ ui.fact("Phone", account.contact_phone | contact) }}
    {{ ui.fact("Email", account.contact_email) }}
    {{ ui.fact("State", account.region) }}
    {% if has_device %}{{ ui.fact("Device serial", account.device_serial) }}{% endif %}
    {{ ui.fact("Monthly fee" if account.monthly_fee_cents is none else "Own monthly rate", monthly_fee_cents | money) }}
    {{ ui.fact("Next fee", account.next_fee_on | date) }}
  </dl>
</section>
<section class="card">
  <div class="card-header"><h2 class="card-title">App user</h2>{% if not owner %}{{ ui.badge("Not linked") }}{% endif %}</div>
  {% if owner %}
    <dl class="card-body facts">
      {% if profile %}{{ ui.fact("Name", profile.legal_name) }}{% endif %}
      {{ ui.fact("Phone", owner.phone | contact) }}
      {{ ui.fact("Email", owner.email) }}
      {% if profile %}{% include "accounts/profile_facts.html" %}{% endif %}
      {{ ui.fact("Language", "Spanish" if owner.language == "es" else "English") }}
      {{ ui.fact("Last seen", owner.last_seen_at | local_date) }}
      {% for other in owned_accounts if other.id != account.id %}
        {% call ui.fact("Also owns") %}<a href="/admin/accounts/{{ other.id }}">{{ other.account_number }}</a>{% endcall %}
      {% endfor %}
    </dl>
  {% else %}
    <p class="card-body text-secondary mb-0">The client links it in the app with the account number and the last 4 characters of their license.</p>
  {% endif %}
</section>
