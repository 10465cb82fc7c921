{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% set url = "/admin/documents/%s/" % document.id %}
{% block breadcrumb %}
  {{ ui.back_link(return_url, "Account") if "next" in request.query_params else ui.back_link("/admin/queues/documents", "Documents to review") }}
{% endblock %}
{% block heading %}{{ title }} {{ ui.status(document.status) }}{% endblock %}
{% block subtitle %}{{ document.reference }} · sent {{ document.created_at | instant }}{% endblock %}
{% block actions %}
  {% if document.status == "uploaded" %}
    <a class="btn" href="{{ url }}reject?next={{ return_url | urlencode }}" data-dialog>Reject</a>
    <form method="post" action="{{ url }}accept?next={{ return_url | urlencode }}">
      {{ forms.tokens() }}<button class="btn btn-primary">Accept</button>
    </form>
  {% endif %}
{% endblock %}
{% block content %}
<div class="with-aside">
  <div class="card document-preview">
    {% if document.mime == "application/pdf" %}<iframe src="{{ url }}file#navpanes=0&view=FitH" title="{{ title }}"></iframe>
    {% else %}<img src="{{ url }}file" alt="{{ title }}">{% endif %}
  </div>
  <section class="card">
    <div class="card-header">
      <h2 class="card-title">On file</h2>
      <a class="fw-semibold" href="{{ url }}file" target="_blank">Open full size</a>
    </div>
    <dl class="card-body facts">
      {% call ui.fact("Account") %}<a href="/admin/accounts/{{ account.id }}">{{ account.account_number }}</a>{% endcall %}
      {{ ui.fact("Holder", account.holder_name) }}
      {{ ui.fact("Born", account.holder_dob | date) }}
      {{ ui.fact("Program", account.program_type | label) }}
      {% if profile %}
        {% if profile.legal_name != account.holder_name %}{{ ui.fact("Sent by", profile.legal_name) }}{% endif %}
        {% include "accounts/profile_facts.html" %}
      {% endif %}
      {% if document.reviewed_at %}{{ ui.fact("Reviewed", document.reviewed_at | instant) }}{% endif %}
      {% if document.reject_reason %}{{ ui.fact("Reason", document.reject_reason) }}{% endif %}
    </dl>
  </section>
</div>
{% endblock %}
