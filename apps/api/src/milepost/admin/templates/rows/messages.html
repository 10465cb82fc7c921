{% import "macros/ui.html" as ui with context %}
{% call ui.table(["Message", "Client", "To", "Queued", ""]) %}
  {% for message, holder in page.rows %}
    <tr>
      <td><div class="fw-semibold">{{ message.title }}</div><div class="meta">{{ message.channel | label }} · {{ message.id.hex[:8] }}</div></td>
      {{ ui.account_cell(holder, "Not an app user") }}
      <td>{{ "Their phone’s app" if message.channel == "push" else message.destination | contact }}</td>
      <td class="text-nowrap">{{ message.created_at | age }}</td>
      <td class="row-actions">
        {{ ui.post_button("/admin/messages/%s/dismiss" % message.id, "Dismiss") }}
        {{ ui.post_button("/admin/messages/%s/resend" % message.id, "Resend") }}
      </td>
    </tr>
  {% endfor %}
{% endcall %}
