{% import "macros/ui.html" as ui with context %}
{% call ui.table(["Form", "Signed", ""]) %}
  {% for submission, definition in page.rows %}
    <tr>
      <td><div class="fw-semibold">{{ definition.title }}</div><div class="meta">Version {{ definition.version }}</div></td>
      <td>{{ submission.submitted_at | instant }}</td>
      <td class="row-actions"><a class="btn btn-sm" href="/admin/accounts/forms/{{ submission.id }}">Open</a></td>
    </tr>
  {% endfor %}
{% endcall %}
