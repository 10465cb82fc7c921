{% import "macros/ui.html" as ui with context %}
{% macro item(path, label, is_destructive=false) %}
  {{ ui.dialog_link(url ~ "/" ~ path, label, "dropdown-item" ~ (" is-destructive" if is_destructive else "")) }}
{% endmacro %}
{% call ui.menu("Manage", "btn") %}
  {% if is_open %}
    {% if has_device %}
      {% if account.status != "pending_install" %}{{ item("service-dates", "Extend service dates") }}{% endif %}
      {{ item("device", "Change device") }}
      {{ item("allow-codes", "Allow unlock codes") if account.is_unlock_barred else item("bar-codes", "Bar unlock codes") }}
    {% endif %}
    {{ item("term", "Move the term" if account.term_ends_on else "Set the term") }}
  {% endif %}
  {{ item("recover", "Recover sign-in") if owner else item("holder", "Edit holder") }}
  {% if account.status == "suspended" %}{{ item("reinstate", "Reinstate") }}{% endif %}
  {% if account.status == "active" %}{{ item("suspend", "Suspend", true) }}{% endif %}
  {% if owner %}{{ item("unlink", "Unlink", true) }}{% endif %}
  {% if is_open %}{{ item("close", "Close account", true) }}{% endif %}
  {% if owner and not owner.deletion_requested_at %}
    {{ ui.dialog_link("/admin/deletions/%s/request" % owner.id, "Request data deletion", "dropdown-item is-destructive") }}
  {% endif %}
{% endcall %}
{% call ui.menu("Billing", "btn") %}
  {{ item("cash-payment", "Record a cash payment") }}
  {{ item("charge", "Post a charge") }}
  {{ item("adjustment", "Adjust the balance") }}
  {% if is_open %}{{ item("monthly-rate", "Change monthly rate") }}{% endif %}
  <a class="dropdown-item" href="{{ url }}?tab=payments">Refund a payment</a>
{% endcall %}
{% if has_device and account.status == "active" and not account.is_unlock_barred %}
  {{ ui.dialog_link(url ~ "/unlock-code", "Issue unlock code", "btn") }}
{% endif %}
{% if can_book %}<a class="btn btn-primary" href="/admin/visits/book/{{ account.id }}">Book a visit</a>{% endif %}
