{% extends "standalone.html" %}
{% import "macros/forms.html" as forms with context %}
{% block content %}
<form method="post">
  {{ csrf_input(request) }}
  <h1>{{ form.title }}</h1>
  {% block introduction %}<p class="text-secondary">The back office is for staff. Clients use the app.</p>{% endblock %}
  {{ forms.error_summary(form_errors) }}
  {{ forms.fields(form.fields, values, errors) }}
  <button class="btn btn-primary w-100 mt-4">{{ form.submit_label }}</button>
</form>
{% endblock %}
