{% extends "base.html" %}
{% macro field(name) %}
<div>
  <label for="{{ name }}">{{ texts[name] }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ form[name] }}" placeholder="{{ texts[name ~ '_placeholder'] }}"
    inputmode="numeric" autocomplete="off"
    {% if name in invalid_fields %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %} />
  {% if name in invalid_fields %}<p class="error" id="{{ name }}-error" role="alert">{{ texts[name ~ "_error"] }}</p>{% endif %}
</div>
{% endmacro %}
{% block title %}{{ texts.title }}{% endblock %}
{% block content %}
<span class="badge">{{ texts.badge }}</span>
<h1>{{ texts.title }}</h1>
<p class="secondary">{{ texts.introduction }}</p>
<form method="post">
  {{ field("number") }}
  <div class="columns">
    {{ field("expiry") }}
    {{ field("security_code") }}
  </div>
  <button class="submit">{{ texts.submit }}</button>
</form>
<h2>{{ texts.cards_title }}</h2>
<p class="secondary">{{ texts.cards_hint }}</p>
<div class="card rows">
{% for card in cards %}
<button type="button" class="row" data-number="{{ card.number }}">
  <strong>{{ card.number }}</strong>
  <span class="secondary">{{ card.brand }} · {{ card.description.translate(language) }}</span>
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
