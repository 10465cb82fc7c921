{% extends "publishing/program_lists.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "publishing/macros.html" as publishing %}
{% set headings = ["Document", "What to send", "Status", ""] %}
{% set empty_text = "No document types yet. These clients enroll without uploading anything." %}
{% block subtitle %}What clients are asked to upload. They can always send another document too.{% endblock %}
{% block actions %}<a class="btn btn-primary" href="/admin/document-types/new">New document type</a>{% endblock %}
{% block cells %}
  <td>{{ publishing.titles(item) }}</td>
  <td>{{ item.hint | text }}</td>
  <td>
    {% if not item.is_published %}{{ ui.badge("Hidden", "warning") }}
    {% else %}{{ ui.badge("Required", "primary") if item.is_required else ui.badge("Optional") }}{% endif %}
  </td>
  <td class="row-actions"><a class="btn btn-sm" href="/admin/document-types/{{ item.id }}/edit">Edit</a></td>
{% endblock %}
