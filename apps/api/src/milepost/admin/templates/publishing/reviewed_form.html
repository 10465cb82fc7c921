{# The steps of `handle_reviewed_form`. The review step carries the inputs along, hidden. #}
{% extends "form.html" %}
{% block fields %}
  <div {% if review %}hidden{% endif %}>{{ super() }}</div>
  {% if review %}{% block review %}{% endblock %}{% endif %}
{% endblock %}
{% block submit %}
  {% if review %}
    <button class="btn" name="step" value="edit">Edit</button>
    <button class="btn {% block confirm_class %}btn-primary{% endblock %}" name="step" value="confirm">{% block confirm_label %}{% endblock %}</button>
  {% else %}
    <button class="btn btn-primary">Review</button>
  {% endif %}
{% endblock %}
