{% extends "base.html" %}
{% macro field(name, label, placeholder) %}
<div>
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ form[name] }}" placeholder="{{ placeholder }}"
    inputmode="numeric" autocomplete="off"
    {% if name in errors %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %} />
  {% if name in errors %}<p class="error" id="{{ name }}-error" role="alert">{{ errors[name] }}</p>{% endif %}
</div>
{% endmacro %}
{% block title %}Add a card{% endblock %}
{% block content %}
<span class="badge">Test processor</span>
<h1>Add a card</h1>
<p class="secondary">Milepost never sees your card number. No real card works here.</p>
<form method="post">
  {{ field("number", "Card number", "Choose a test card below") }}
  <div class="columns">
    {{ field("expiry", "Expiration date", "MM/YY") }}
    {{ field("security_code", "Security code", "123") }}
  </div>
  <button class="submit">Save card</button>
</form>
<h2>Test cards</h2>
<p class="secondary">Tap one to fill in the form.</p>
<div class="card rows">
{% for card in cards %}
<button type="button" class="row" data-number="{{ card.number }}">
  <strong>{{ card.number }}</strong>
  <span class="secondary">{{ card.brand }} · {{ card.description }}</span>
</button>
{% endfor %}
</div>
<script>
  const fields = document.forms[0].elements;
  for (const button of document.querySelectorAll("[data-number]")) {
    button.addEventListener("click", () => {
      fields.number.value = button.dataset.number;
      fields.expiry.value = {{ sample_expiry | tojson }};
      fields.security_code.value = "123";
      document.querySelector(".submit").focus({ preventScroll: true });
      scrollTo(0, 0);
    });
  }
</script>
{% endblock %}
