{% extends "layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui with context %}
{% block header %}{% endblock %}
{% block content %}
<form class="card form-panel {% if form.is_wide %}is-wide{% endif %}" method="post" data-form-panel
      {% if request.method == "POST" and values %}data-unsaved{% endif %}
      action="{{ request.url.path }}{% if request.url.query %}?{{ request.url.query }}{% endif %}"
      {% if form.fields | selectattr("kind", "eq", "file") | list %}enctype="multipart/form-data"{% endif %}>
  {{ forms.tokens(request_id) }}
  <div class="card-body">
    <h1 id="form-title">{{ form.title }}</h1>
    {% if form.account or form.subtitle %}
      <div class="text-secondary mb-3">
        {% if form.account %}<div>{{ [form.account.holder_name, form.account.account_number] | select | join(" · ") }}</div>{% endif %}
        {% if form.subtitle %}<div>{{ form.subtitle }}</div>{% endif %}
      </div>
    {% endif %}
    {% if form.description %}<p>{{ form.description }}</p>{% endif %}
    {% if form.warning %}{{ ui.notice(form.warning, "warning") }}{% endif %}
    {{ forms.error_summary(form_errors) }}
    {% block before_fields %}{% endblock %}
    {% block fields %}{{ forms.fields(form.fields, values, errors) }}{% endblock %}
    {% block after_fields %}{% endblock %}
    {% set session_message %}
      Your session has ended. What you typed is still here.
      <a class="fw-semibold text-reset text-decoration-underline" href="/admin/login" target="_blank">Sign in again in a new tab</a>, then come back and send this form.
    {% endset %}
    <div class="mt-3" data-session-notice hidden>{{ ui.notice(session_message, "warning", "alert") }}</div>
  </div>
  <div class="card-footer btn-list justify-content-end">
    <a class="btn" href="{{ return_url }}" data-close-dialog>{{ "Go back" if form.is_destructive else "Cancel" }}</a>
    {% block submit %}
      <button class="btn {{ 'btn-danger' if form.is_destructive else 'btn-primary' }}">{{ form.submit_label }}</button>
    {% endblock %}
  </div>
</form>
{% endblock %}
