{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}Everyone signs in with a password and an authenticator code.{% endblock %}
{% block actions %}{{ ui.dialog_link("/admin/staff/new", "Invite staff", "btn btn-primary") }}{% endblock %}
{% block content %}
<div class="card">
  {% call ui.table(["Name", "Role", "Status", "Last sign-in", ""]) %}
    {% for member in members %}
      <tr>
        <td><div class="fw-semibold">{{ member.name }}</div><div class="meta">{{ member.email }}</div></td>
        <td>{{ member.role | label }}</td>
        <td>
          {% if not member.is_active %}{{ ui.badge("Deactivated") }}
          {% elif member.password_hash %}{{ ui.status("active") }}
          {% else %}{{ ui.badge("Invited", "warning") }}{% endif %}
        </td>
        <td>{{ member.last_signed_in_at | instant }}</td>
        <td class="row-actions">
          {% if member.is_active %}{{ ui.dialog_link("/admin/staff/%s/reset" % member.id, "Reset sign-in") }}{% endif %}
          {{ ui.dialog_link("/admin/staff/%s/edit" % member.id, "Edit") }}
        </td>
      </tr>
    {% endfor %}
  {% endcall %}
</div>
{% endblock %}
