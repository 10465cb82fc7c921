{% import "macros/ui.html" as ui with context %}
{% call ui.table(["Payment"] + ([] if account else ["Client"]) + ["Method", "Status", ">Amount", ""]) %}
  {% for payment, holder in page.rows %}
    <tr>
      <td><div class="fw-semibold">{{ "Balance payment" if payment.kind == "balance" else payment.kind | label }}</div><div class="meta">{{ payment.created_at | instant }}</div></td>
      {% if not account %}{{ ui.account_cell(holder) }}{% endif %}
      <td>
        {% if payment.card_last4 %}{{ payment.card_brand | label }} {{ payment.card_last4 }}{% else %}{{ "Cash" if payment.amount_cents else "Waived" }}{% endif %}
        <div class="meta">{{ payment.confirmation_number }}</div>
      </td>
      <td>
        {{ ui.badge("Refund pending", "warning") if payment.refund_requested_at else ui.status(payment.status) }}
        {% if payment.failure_reason %}<div class="meta">{{ payment.failure_reason | label }}</div>{% endif %}
      </td>
      <td class="text-end fw-semibold">{{ payment.amount_cents | money }}</td>
      <td class="row-actions">
        {% if payment.status == "pending" or payment.refund_requested_at %}
          {{ ui.post_button("/admin/payments/%s/retry" % payment.id, "Check again") }}
        {% elif payment.status == "succeeded" %}
          {{ ui.dialog_link("/admin/payments/%s/refund" % payment.id, "Refund" if payment.amount_cents else "Void code") }}
        {% endif %}
      </td>
    </tr>
  {% endfor %}
{% endcall %}
