{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% block subtitle %}{{ get_current_time() | local_date }}{% endblock %}
{% block actions %}{{ ui.dialog_link("/admin/accounts/new", "New walk-in account", "btn btn-primary") }}{% endblock %}
{% block content %}
{% include "publishing/setup_notice.html" %}
<div class="stack">
  {% include "queues/tiles.html" %}
  {% for key, page in pages.items() %}
    <section class="card" aria-labelledby="queue-{{ key }}">
      <div class="card-header">
        <h2 class="card-title" id="queue-{{ key }}">{{ queues[key].title }}</h2>
        {% if page.next_cursor %}<a class="fw-semibold" href="/admin/queues/{{ key }}">See all</a>{% endif %}
      </div>
      {% include "rows/%s.html" % queues[key].template_name %}
    </section>
  {% else %}
    <div class="card">{{ ui.empty("All caught up", "New documents, notes and visits will show here.") }}</div>
  {% endfor %}
</div>
{% endblock %}
