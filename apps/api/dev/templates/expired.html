{% extends "base.html" %}
{% block title %}Page expired{% endblock %}
{% block content %}
<span class="badge">Test processor</span>
<h1>This page has expired</h1>
<p class="secondary">Close it and add the card again from the app.</p>
{% endblock %}
