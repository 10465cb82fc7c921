{% extends "base.html" %}
{% block body %}
<main class="standalone">
  <div class="brand"><img src="/admin/static/logo.svg" alt="">Milepost</div>
  <div class="card"><div class="card-body">{% block content %}{% endblock %}</div></div>
</main>
{% endblock %}
