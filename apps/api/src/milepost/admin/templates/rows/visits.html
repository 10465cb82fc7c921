{% import "macros/ui.html" as ui with context %}
{% call ui.table(["When"] + ([] if account else ["Client"]) + ["Visit", "Status", ""]) %}
  {% for visit, holder, center in page.rows %}
    {% set url = "/admin/visits/%s/" % visit.id %}
    <tr>
      <td class="text-nowrap">
        <div class="fw-semibold">{{ visit.starts_at | time(center.time_zone) }}</div>
        <div class="meta">{{ visit.starts_at | local_date(center.time_zone) }}</div>
      </td>
      {% if not account %}{{ ui.account_cell(holder) }}{% endif %}
      <td>{{ visit.kind | visit_title(holder.program_type) }}<div class="meta">{{ center.name }}</div></td>
      <td>{{ ui.status(visit.status) }}</td>
      <td class="row-actions">
        {% if visit.status in ("booked", "rescheduled") %}
          {{ ui.dialog_link(url ~ "complete", "Complete") }}
          {% call ui.menu("More") %}
            <a class="dropdown-item" href="{{ ui.returning_url(url ~ 'move?center_id=' ~ center.id) }}">Move</a>
            {% if visit.starts_at <= get_current_time() %}{{ ui.dialog_link(url ~ "no-show", "No-show", "dropdown-item") }}{% endif %}
            {{ ui.dialog_link(url ~ "cancel", "Cancel visit", "dropdown-item is-destructive") }}
          {% endcall %}
        {% endif %}
      </td>
    </tr>
  {% endfor %}
{% endcall %}
