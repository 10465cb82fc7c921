{% import "macros/ui.html" as ui with context %}
{% call ui.table(["Client", "Sign-in", "Requested", "Erased automatically on", ""]) %}
  {% for user, holder in page.rows %}
    <tr>
      {{ ui.account_cell(holder) }}
      <td>{{ (user.email or user.phone) | contact }}</td>
      <td class="text-nowrap">{{ user.deletion_requested_at | age }}</td>
      <td class="text-nowrap">{{ (user.deletion_requested_at + grace_period) | local_date }}</td>
      <td class="row-actions">{{ ui.dialog_link("/admin/deletions/%s/withdraw" % user.id, "Withdraw") }}</td>
    </tr>
  {% endfor %}
{% endcall %}
