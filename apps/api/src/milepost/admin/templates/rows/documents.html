{% import "macros/ui.html" as ui with context %}
{% call ui.table(["Document", "Status" if account else "Client", "Sent", ""]) %}
  {% for document, holder in page.rows %}
    {% set url = "/admin/documents/%s" % document.id %}
    <tr>
      <td><div class="fw-semibold">{{ document.title }}</div><div class="meta">{{ document.reference }}</div></td>
      {% if account %}<td>{{ ui.status(document.status) }}</td>{% else %}{{ ui.account_cell(holder) }}{% endif %}
      <td class="text-nowrap">{{ document.created_at | instant if account else document.created_at | age }}</td>
      <td class="row-actions">
        <a class="btn btn-sm" href="{{ ui.returning_url(url) if account else url }}">{{ "Review" if document.status == "uploaded" else "Open" }}</a>
      </td>
    </tr>
  {% endfor %}
{% endcall %}
