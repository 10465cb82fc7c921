{% import "macros/ui.html" as ui with context %}
{% call ui.table(["Client", "Now", "Requested", "Sent", ""]) %}
  {% for change, holder, profile in page.rows %}
    <tr>
      {{ ui.account_cell(holder) }}
      <td>
        {% if profile %}{{ profile.dob | date if change.dob else profile.legal_name }}{% endif %}
        <div class="meta">{{ "Birth date" if change.dob else "Legal name" }}</div>
      </td>
      <td>
        <div class="fw-semibold">{{ change.dob | date if change.dob else change.legal_name }}</div>
        <div class="meta user-text">{{ change.reason or "" }}</div>
      </td>
      <td class="text-nowrap">{{ change.created_at | age }}</td>
      <td class="row-actions">
        {{ ui.dialog_link("/admin/requests/%s/decline" % change.id, "Decline") }}
        {{ ui.dialog_link("/admin/requests/%s/approve" % change.id, "Approve") }}
      </td>
    </tr>
  {% endfor %}
{% endcall %}
