{% extends "standalone.html" %}
{% set title = {403: "Admins only", 404: "Not found"}.get(exc.status_code, "That did not work") %}
{% block content %}
<h1>{{ title }}</h1>
<p class="text-secondary">
  {% if exc.status_code == 403 %}Your role does not include this page. Ask an admin.
  {% elif exc.detail == "Not Found" %}There is no page at this address.
  {% else %}{{ exc.detail }}{% endif %}
</p>
<a class="btn btn-primary" href="/admin/">Go to Today</a>
{% endblock %}
