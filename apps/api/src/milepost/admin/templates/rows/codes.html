{% import "macros/ui.html" as ui with context %}
{% call ui.table(["Code", "Status", "Ordered", "Expires"]) %}
  {% for unlock_code, _ in page.rows %}
    {% set is_issued = unlock_code.status == "issued" %}
    {% set is_valid = is_issued and unlock_code.expires_at > get_current_time() %}
    <tr id="code-{{ unlock_code.id }}" {% if unlock_code.status == "issuing" %}data-pending{% endif %}>
      <td>
        {% if is_valid %}<span class="unlock-code">{{ unlock_code.code }}</span>
        {% elif unlock_code.status == "issuing" %}<a href="">Waiting for the code…</a>
        {% else %}{{ none | text }}{% endif %}
      </td>
      <td>{{ ui.badge("Expired") if is_issued and not is_valid else ui.status(unlock_code.status) }}</td>
      <td>{{ unlock_code.created_at | instant }}</td>
      <td>{{ unlock_code.expires_at | instant }}</td>
    </tr>
  {% endfor %}
{% endcall %}
