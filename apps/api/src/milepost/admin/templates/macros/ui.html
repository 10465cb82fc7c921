{# `url` with a `next` parameter, so that its form returns to this page. #}
{% macro returning_url(url) %}{{ url }}{{ "&" if "?" in url else "?" }}next={{ (request.url.path ~ ("?" ~ request.url.query if request.url.query else "")) | urlencode }}{% endmacro %}

{% macro dialog_link(url, label, class="btn btn-sm") %}
  <a class="{{ class }}" href="{{ returning_url(url) }}" data-dialog>{{ label }}</a>
{% endmacro %}

{# Submits the form at `url`, which has no inputs, without showing it. #}
{% macro post_button(url, label, class="btn btn-sm") %}
  {% import "macros/forms.html" as forms with context %}
  <form class="d-inline-flex" method="post" action="{{ returning_url(url) }}">
    {{ forms.tokens() }}<button class="{{ class }}">{{ label }}</button>
  </form>
{% endmacro %}

{% macro badge(text, tone="muted") %}<span class="pill tone-{{ tone }}">{{ text }}</span>{% endmacro %}

{% macro status(value) %}
  {%- set tones = {
    "success": ("active", "accepted", "approved", "completed", "issued", "sent", "submitted", "succeeded"),
    "warning": ("issuing", "pending", "pending_install", "uploaded"),
    "danger": ("declined", "failed", "no_show", "rejected", "suspended"),
    "primary": ("booked", "rescheduled"),
  } -%}
  {%- for tone, values in tones.items() if value in values %}{{ badge(value | label, tone) }}
  {%- else %}{{ badge(value | label) }}{% endfor -%}
{% endmacro %}

{% macro notice(text, tone, role=none) %}
  {% set icon = {"success": "check", "warning": "exclamation", "danger": "exclamation"}.get(tone, "info") %}
  <div class="notice tone-{{ tone }}"{{ {"role": role} | xmlattr }}>
    <i class="fa-solid fa-circle-{{ icon }}" aria-hidden="true"></i><span>{{ text }}</span>
  </div>
{% endmacro %}

{% macro empty(title, hint="", icon="fa-solid fa-check") %}
  <div class="empty-state">
    <span class="icon-tile tone-muted"><i class="{{ icon }}" aria-hidden="true"></i></span>
    <div class="fw-semibold">{{ title }}</div>
    {% if hint %}<div class="text-secondary">{{ hint }}</div>{% endif %}
  </div>
{% endmacro %}

{# The caller supplies the rows. A heading that starts with ">" is right-aligned; "" is the actions column. #}
{% macro table(headings) %}
  <div class="table-responsive">
    <table class="table table-vcenter card-table">
      <thead><tr>
        {% for heading in headings %}
          <th scope="col" {% if heading.startswith(">") %}class="text-end"{% elif not heading %}class="row-actions"{% endif %}>
            {%- if heading %}{{ heading.lstrip(">") }}{% else %}<span class="visually-hidden">Actions</span>{% endif -%}
          </th>
        {% endfor %}
      </tr></thead>
      <tbody>{{ caller() }}</tbody>
    </table>
  </div>
{% endmacro %}

{% macro pager(page) %}
  {% if page.next_cursor or "cursor" in request.query_params %}
    <nav class="card-footer btn-list justify-content-end" aria-label="Pages">
      {% if "cursor" in request.query_params %}
        <a class="btn btn-sm" href="?{{ request.url.remove_query_params('cursor').query }}">First page</a>
      {% endif %}
      {% if page.next_cursor %}
        <a class="btn btn-sm" href="?{{ request.url.include_query_params(cursor=page.next_cursor).query }}">Next page</a>
      {% endif %}
    </nav>
  {% endif %}
{% endmacro %}

{% macro fact(label, value) %}<div><dt>{{ label }}</dt><dd>{{ caller() if caller else value | text }}</dd></div>{% endmacro %}

{% macro back_link(url, label) %}
  <a class="back-link" href="{{ url }}"><i class="fa-solid fa-chevron-left" aria-hidden="true"></i>{{ label }}</a>
{% endmacro %}

{# A menu of further actions. The caller supplies links of class "dropdown-item". #}
{% macro menu(label, class="btn btn-sm") %}
  {% set id = "menu-" ~ generate_request_id() %}
  <button class="{{ class }}" type="button" popovertarget="{{ id }}">{{ label }}<i class="fa-solid fa-chevron-down chevron" aria-hidden="true"></i></button>
  <div class="action-menu" id="{{ id }}" popover>{{ caller() }}</div>
{% endmacro %}

{% macro account_cell(account, fallback="No account") %}
  <td>
    {% if account %}
      <a class="row-link" href="/admin/accounts/{{ account.id }}">{{ account.holder_name or "No name" }}</a>
      <div class="meta text-nowrap">{{ account.account_number }} · {{ account.program_type | label }}</div>
    {% else %}<span class="text-secondary">{{ fallback }}</span>{% endif %}
  </td>
{% endmacro %}
