{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% from "imports/status.html" import status_badge with context %}
{% set run_url = "/admin/imports/%s" % run.id %}
{% block head %}
  {% if run.is_running %}<script src="/admin/static/import-progress.js" defer></script>{% endif %}
{% endblock %}
{% block breadcrumb %}{{ ui.back_link("/admin/imports", "Imports") }}{% endblock %}
{% block subtitle %}{{ status_badge(run) }} {{ run.filename }} · {{ run.created_at | instant }}{% endblock %}
{% block actions %}
  {% if run.status == "ready" %}
    {{ ui.post_button(run_url ~ "/discard", "Discard", "btn") }}
    {{ ui.dialog_link(run_url ~ "/confirm", "Import " ~ report.new_row_count | count_of("new row"), "btn btn-primary") }}
  {% elif run.status == "completed" %}
    <a class="btn" href="/admin/imports">Import another file</a>
    {% if run.kind != "charges" %}<a class="btn btn-primary" href="/admin/{{ run.kind }}">See {{ run.kind }}</a>{% endif %}
  {% elif not run.is_running %}
    <a class="btn btn-primary" href="/admin/imports/new?kind={{ run.kind }}">Upload another file</a>
  {% endif %}
{% endblock %}
{% block content %}
<div class="stack">
  {% if run.is_running %}
    <div class="card"><div class="card-body">
      <label class="card-title d-block" for="import-progress">{{ "Checking the file" if run.status == "checking" else "Importing" }}</label>
      <progress id="import-progress" max="100" data-url="{{ run_url }}/progress" {% if run.progress_percent %}value="{{ run.progress_percent }}"{% endif %}></progress>
      <p class="meta mt-2 mb-0">You can leave this page. The work goes on.</p>
    </div></div>
  {% elif run.status == "ready" %}
    {{ ui.notice("Nothing has been imported yet. Compare these totals with your records, then import. The file is kept until %s." % (run.expires_at | instant), "primary") }}
  {% elif run.status == "completed" %}
    {{ ui.notice("The import is complete, and the file has been deleted." if report.new_row_count else "Every row was imported before, so nothing changed.", "success") }}
  {% elif run.status == "failed" %}
    {{ ui.notice("Nothing was imported. " ~ ("Fix these problems and upload the file again." if report.problems else "Problems are kept for a day; upload the file again to see them."), "danger") }}
  {% else %}
    {{ ui.notice("This file was discarded. Nothing was imported.", "muted") }}
  {% endif %}
  {% if report.ignored_columns %}
    {{ ui.notice("Ignored columns: " ~ report.ignored_columns | join(", "), "warning") }}
  {% endif %}
  {% if report.problems %}
    <div class="card">
      {% call ui.table(["Row", "Column", "Value", "Problem"]) %}
        {% for problem in report.problems %}
          <tr>
            <td>{{ problem.row_number | text }}</td>
            <td class="text-nowrap">{{ problem.column | text }}</td>
            <td class="text-break">{{ problem.value | text }}</td>
            <td>{{ problem.message }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {% if report.is_truncated %}<div class="card-footer meta">Checking stopped after {{ report.problems | length }} problems.</div>{% endif %}
    </div>
  {% elif run.status in ("ready", "completed") %}
    <div class="card">
      {% call ui.table(["Total", ">In the file", ">Imported before", ">New"]) %}
        {% for total in report.totals %}
          <tr>
            <td>{{ total.label }}</td>
            <td class="text-end">{{ total.format_sum(total.file_sum) }}</td>
            <td class="text-end text-secondary">{{ total.format_sum(total.file_sum - total.new_sum) }}</td>
            <td class="text-end fw-semibold">{{ total.format_sum(total.new_sum) }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
    </div>
  {% endif %}
</div>
{% endblock %}
