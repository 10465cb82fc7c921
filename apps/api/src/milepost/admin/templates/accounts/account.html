{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% set url = "/admin/accounts/%s" % account.id %}
{% set has_device = account.program_type != "checkin" %}
{% set is_draft = account.status == "enrolling" %}
{% set is_open = not is_draft and account.status != "closed" %}
{% block head %}<script defer src="/admin/static/pending-rows.js"></script>{% endblock %}
{% block breadcrumb %}{{ ui.back_link("/admin/accounts", "Accounts") }}{% endblock %}
{% block heading %}
  {{ account.holder_name or "No name" }} {{ ui.status(account.status) }}
  {% if account.is_unlock_barred %}{{ ui.badge("Codes barred", "danger") }}{% endif %}
{% endblock %}
{% block subtitle %}{{ account.account_number }} · {{ account.program_type | label }}{% endblock %}
{% block actions %}{% if not is_draft %}{% include "accounts/actions.html" %}{% endif %}{% endblock %}
{% block content %}
{% if is_draft %}{{ ui.notice("The client has not submitted this enrollment yet.", "primary") }}{% endif %}
{% if owner and owner.deletion_requested_at %}
  {{ ui.notice("The owner asked on %s for their data to be deleted." % (owner.deletion_requested_at | local_date), "warning") }}
{% endif %}
<div class="stack">
  {% include "accounts/figures.html" %}
  <nav class="tabs" aria-label="Account sections">
    <a href="{{ url }}" {% if not tab %}aria-current="page"{% endif %}>Overview</a>
    {% for key, section in sections.items() if key != "codes" or has_device %}
      <a href="{{ url }}?tab={{ key }}" {% if key == tab %}aria-current="page"{% endif %}>{{ section.title }}</a>
    {% endfor %}
  </nav>
  <div class="with-aside">
    <div class="stack">
      {% for key, page in pages.items() if page.rows %}
        <section class="card" aria-labelledby="section-{{ key }}">
          <div class="card-header">
            <h2 class="card-title" id="section-{{ key }}">{{ sections[key].title }}</h2>
            {% if not tab and page.next_cursor %}<a class="fw-semibold" href="{{ url }}?tab={{ key }}">See all</a>{% endif %}
            {% if tab == "ledger" and request.state.staff.is_admin %}<a class="fw-semibold" href="/admin/exports/ledger/{{ account.id }}">Export CSV</a>{% endif %}
          </div>
          {% include "rows/%s.html" % key %}
          {% if tab %}{{ ui.pager(page) }}{% endif %}
        </section>
      {% else %}
        <div class="card">{{ ui.empty(sections[tab].empty_text if tab else "Nothing here yet", "Book a visit to get this account started." if can_book and not tab else "", "fa-solid fa-folder-open") }}</div>
      {% endfor %}
    </div>
    <div class="stack">{% include "accounts/details.html" %}</div>
  </div>
</div>
{% endblock %}
