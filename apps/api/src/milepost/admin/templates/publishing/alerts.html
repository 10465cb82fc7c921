{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}An alert shows on Home and in the inbox, and is pushed to phones.{% endblock %}
{% block actions %}<a class="btn btn-primary" href="/admin/alerts/new">New alert</a>{% endblock %}
{% block content %}
<div class="card">
  {% if page.rows %}
    {% call ui.table(["Alert", "Kind", "States", "Sent", "Status", ""]) %}
      {% for alert in page.rows %}
        <tr>
          <td class="w-50"><div class="fw-semibold">{{ alert.title }}</div><div class="meta user-text">{{ alert.body }}</div></td>
          <td>{{ ui.badge("Emergency", "danger") if alert.kind == "emergency_alert" else ui.badge("Service", "primary") }}</td>
          <td>{{ alert.regions | join(", ") or "All" }}</td>
          <td class="text-nowrap">{{ alert.created_at | instant }}</td>
          <td class="text-nowrap">
            {{ ui.badge("Showing", "success") if alert.expires_at > now else ui.badge("Ended") }}
            <div class="meta mt-1">{{ "Until" if alert.expires_at > now }} {{ alert.expires_at | instant }}</div>
          </td>
          <td class="row-actions">{% if alert.expires_at > now %}{{ ui.dialog_link("/admin/alerts/%s/end" % alert.id, "End now") }}{% endif %}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.empty("No alerts yet", "Send one for an outage, bad weather or a recall.", "fa-solid fa-bullhorn") }}
  {% endif %}
  {{ ui.pager(page) }}
</div>
{% endblock %}
