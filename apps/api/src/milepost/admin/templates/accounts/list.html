{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}{{ "Search results" if query else "Newest first" }}{% endblock %}
{% block actions %}
  {% if request.state.staff.is_admin %}<a class="btn" href="/admin/exports/accounts">Export CSV</a>{% endif %}
  {{ ui.dialog_link("/admin/accounts/new", "New walk-in account", "btn btn-primary") }}
{% endblock %}
{% block content %}
{% if is_truncated %}{{ ui.notice("More accounts may match. Add more of the name or number.", "warning") }}{% endif %}
<div class="card account-list">
  <form class="card-header toolbar">
    <input class="form-control flex-fill" type="search" name="q" value="{{ query }}" maxlength="200" autofocus
           placeholder="Name, account number, phone or email" aria-label="Name, account number, phone or email">
    <button class="btn">Search</button>
  </form>
  {% if page.rows %}
    {% call ui.table(["Client", "Status", "Born", "Phone", "Lockout", ">Balance"]) %}
      {% for account in page.rows %}
        <tr>
          {{ ui.account_cell(account) }}
          <td>{{ ui.status(account.status) }} {% if not account.user_id %}{{ ui.badge("Not linked") }}{% endif %}</td>
          <td class="text-nowrap">{{ account.holder_dob | date }}</td>
          <td class="text-nowrap">{{ account.contact_phone | contact }}</td>
          <td class="text-nowrap">{{ account.lockout_on | date }}</td>
          <td class="text-end fw-semibold">{{ account.balance_cents | money }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% elif query %}
    {{ ui.empty("No account matches", "Try the last name alone, the start of the number, or all 10 digits of the phone.", "fa-solid fa-magnifying-glass") }}
  {% else %}
    {{ ui.empty("No accounts yet", "Clients enroll in the app. You can also add a walk-in or import a file.", "fa-solid fa-users") }}
  {% endif %}
  {{ ui.pager(page) }}
</div>
{% endblock %}
