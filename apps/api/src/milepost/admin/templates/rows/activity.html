{% import "macros/ui.html" as ui with context %}
{% call ui.table(["When", "Who", "What"] + ([] if account else ["Account"])) %}
  {% for entry, staff_name, account_number in page.rows %}
    <tr>
      <td class="text-nowrap">{{ entry.created_at | instant }}</td>
      <td>{{ staff_name or "Command line" }}{% if not account %}<div class="meta">{{ entry.ip_address or "" }}</div>{% endif %}</td>
      <td>{{ entry.summary }}</td>
      {% if not account %}
        <td class="text-nowrap">{% if account_number %}<a href="/admin/accounts/{{ entry.account_id }}">{{ account_number }}</a>{% endif %}</td>
      {% endif %}
    </tr>
  {% endfor %}
{% endcall %}
