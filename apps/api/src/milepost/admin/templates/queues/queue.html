{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block breadcrumb %}{{ ui.back_link("/admin/", "Today") }}{% endblock %}
{% block content %}
<div class="stack">
  {% include "queues/tiles.html" %}
  <div class="card">
    {% if page.rows %}{% include "rows/%s.html" % queues[current_key].template_name %}
    {% else %}{{ ui.empty("All caught up", "Nothing is waiting in this queue.") }}{% endif %}
    {{ ui.pager(page) }}
  </div>
</div>
{% endblock %}
