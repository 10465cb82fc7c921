{% extends "publishing/program_lists.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "publishing/macros.html" as publishing %}
{% set headings = ["Video", "Length", "Captions", "Status", ""] %}
{% set empty_text = "No videos yet." %}
{% block subtitle %}Clients watch these in the app, which records how much they have seen.{% endblock %}
{% block actions %}<a class="btn btn-primary" href="/admin/videos/new">New video</a>{% endblock %}
{% block cells %}
  <td>{{ publishing.titles(item) }}</td>
  <td>{{ "%d:%02d" % (item.duration_sec // 60, item.duration_sec % 60) }}<div class="meta">{{ item.size_bytes | filesizeformat }}</div></td>
  <td>{{ "English only" if item.captions.en == item.captions.es else "English, Spanish" }}</td>
  <td>{{ ui.badge("Published", "success") if item.is_published else ui.badge("Hidden", "warning") }}</td>
  <td class="row-actions">
    {% if item.is_published %}<a class="btn btn-sm" href="/training/{{ item.id }}/video.mp4" target="_blank">Watch</a>{% endif %}
    <a class="btn btn-sm" href="/admin/videos/{{ item.id }}/edit">Edit</a>
  </td>
{% endblock %}
