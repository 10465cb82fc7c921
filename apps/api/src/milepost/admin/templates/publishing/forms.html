{% extends "publishing/program_lists.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "publishing/macros.html" as publishing %}
{% set headings = ["Form", "Version", "Status", ""] %}
{% set empty_text = "No forms yet. These clients enroll without signing anything." %}
{% block subtitle %}What clients fill in and sign. Each edit publishes a new version.{% endblock %}
{% block actions %}<a class="btn btn-primary" href="/admin/forms/new">New form</a>{% endblock %}
{% block cells %}
  <td>{{ publishing.titles(item) }}</td>
  <td>Version {{ item.version }}, {{ item.fields | length | count_of("question") }}<div class="meta">Published {{ item.created_at | instant }}</div></td>
  <td>{{ ui.badge("Required", "primary") if item.is_required else ui.badge("Optional") }}</td>
  <td class="row-actions">
    {{ ui.dialog_link("/admin/forms/%s/retire" % item.id, "Retire") }}
    <a class="btn btn-sm" href="/admin/forms/{{ item.id }}/edit">Edit</a>
  </td>
{% endblock %}
