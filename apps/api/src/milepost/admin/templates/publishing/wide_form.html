{% extends "form.html" %}
{% block head %}<link rel="stylesheet" href="/admin/static/publishing/publishing.css">{% endblock %}
{% block panel_class %}is-wide{% endblock %}
