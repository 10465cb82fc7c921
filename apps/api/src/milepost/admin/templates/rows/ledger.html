{% import "macros/ui.html" as ui with context %}
{% call ui.table(["Date", "Description", ">Amount", ">Balance"]) %}
  {% for entry, _ in page.rows %}
    <tr>
      <td class="text-nowrap">{{ entry.posted_on | date }}</td>
      <td>{{ entry | entry_description }}</td>
      <td class="text-end text-nowrap fw-semibold {% if entry.amount_cents < 0 %}text-success{% endif %}">{{ entry.amount_cents | money }}</td>
      <td class="text-end text-nowrap text-secondary">{{ entry.balance_after_cents | money }}</td>
    </tr>
  {% endfor %}
{% endcall %}
