{% extends "publishing/reviewed_form.html" %}
{% import "macros/ui.html" as ui with context %}
{% block review %}
  {% set alert = review.alert %}
  {% set tone = "danger" if alert.kind == "emergency_alert" else "primary" %}
  <p class="text-secondary">Check it before you send it. A push cannot be taken back.</p>
  <div class="alert-previews">
    {% for language, title, body in [("English", alert.title, alert.body), ("Spanish", alert.title_es or alert.title, alert.body_es or alert.body)] %}
      <div>
        <div class="meta mb-1">Clients who read {{ language }} see</div>
        <div class="notice tone-{{ tone }} d-block"><strong>{{ title }}</strong><div class="user-text fw-normal">{{ body }}</div></div>
      </div>
    {% endfor %}
  </div>
  <dl class="facts">
    {{ ui.fact("Kind", alert.kind | label) }}
    {{ ui.fact("States", alert.regions | join(", ") or "All") }}
    {{ ui.fact("Shown in the app to", review.audience.client_count | count_of("client")) }}
    {{ ui.fact("Pushed to", review.audience.device_count | count_of("phone")) }}
    {{ ui.fact("Ends", alert.expires_at | instant) }}
  </dl>
{% endblock %}
{% block confirm_label %}Send to {{ review.audience.client_count | count_of("client") }}{% endblock %}
