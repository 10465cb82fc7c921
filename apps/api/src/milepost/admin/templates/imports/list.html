{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% from "imports/status.html" import status_badge with context %}
{% block subtitle %}Bring in records from another system, in this order. A file is imported whole or not at all, and is safe to import twice.{% endblock %}
{% block content %}
<div class="stack">
  <div class="row g-3">
    {% for kind, description in [
      ("centers", "Address, services and weekly hours."),
      ("accounts", "Opening balance, rate, due date, device, service dates and term."),
      ("visits", "Upcoming visits of those accounts at those centers."),
      ("charges", "Charges and credits that the opening balance leaves out."),
    ] %}
      <div class="col-sm-6 col-xl-3">
        <section class="card h-100">
          <div class="card-body d-flex flex-column">
            <h2 class="card-title mb-1">{{ loop.index }}. {{ kind | label }}</h2>
            <p class="text-secondary flex-fill">{{ description }}</p>
            <a class="btn btn-sm btn-primary" href="/admin/imports/new?kind={{ kind }}">Import {{ kind }}</a>
            <a class="fw-semibold text-center mt-2 py-1" href="/admin/imports/example?kind={{ kind }}">Example file<span class="visually-hidden"> of {{ kind }}</span></a>
          </div>
        </section>
      </div>
    {% endfor %}
  </div>
  <div class="card">
    {% if page.rows %}
      {% call ui.table(["File", "Holds", "Status", ">New rows", "Uploaded"]) %}
        {% for run, staff_name in page.rows %}
          <tr>
            <td><a class="fw-semibold text-break" href="/admin/imports/{{ run.id }}">{{ run.filename }}</a></td>
            <td>{{ run.kind | label }}</td>
            <td>{{ status_badge(run) }}</td>
            <td class="text-end">{{ "{:,}".format(run.report.new_row_count) if run.status in ("ready", "completed") else none | text }}</td>
            <td>{{ run.created_at | instant }}<div class="meta">{{ staff_name }}</div></td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ ui.pager(page) }}
    {% else %}
      {{ ui.empty("No files yet", "Download an example to see the columns.", "fa-solid fa-file-import") }}
    {% endif %}
  </div>
</div>
{% endblock %}
