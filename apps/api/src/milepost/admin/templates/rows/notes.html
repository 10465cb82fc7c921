{% import "macros/ui.html" as ui with context %}
{% call ui.table(["From", "Note", ""]) %}
  {% for note, holder in page.rows %}
    <tr>
      {% if account %}<td>{{ note.author | label }}</td>{% else %}{{ ui.account_cell(holder) }}{% endif %}
      <td class="w-50">
        <div class="user-text">{{ note.body }}</div>
        <div class="meta">{{ note.created_at | instant if account else note.created_at | age }}</div>
      </td>
      <td class="row-actions">
        {% if note.is_unanswered %}{{ ui.post_button("/admin/notes/%s/dismiss" % note.id, "Mark handled") }}{% endif %}
        {% if note.author == "client" %}{{ ui.dialog_link("/admin/notes/%s/reply" % note.id, "Reply") }}{% endif %}
      </td>
    </tr>
  {% endfor %}
{% endcall %}
