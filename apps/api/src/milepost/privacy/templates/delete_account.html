{#- A `Text` has one attribute for each language, so `text[language]` translates it. -#}
{%- set start_url = "/delete-account?lang=" ~ language -%}
{%- set other_language = "es" if language == "en" else "en" -%}
{%- macro show_error() -%}
  {%- if error %}<p class="error" role="alert">{{ error[language] }}</p>{% endif -%}
{%- endmacro -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ labels.title[language] }}</title>
    <style>
      {% include "delete_account.css" %}
    </style>
  </head>
  <body>
    <header>
      <span class="brand">Milepost</span>
      <a href="/delete-account?lang={{ other_language }}" lang="{{ other_language }}">
        {{- labels.other_language[language] -}}
      </a>
    </header>
    <main>
      {% if step == "contact" %}
      <h1>{{ labels.title[language] }}</h1>
      <p>{{ labels.intro[language] }}</p>
      <dl>
        {% for heading, description in effects %}
        <dt>{{ heading[language] }}</dt>
        <dd>{{ description[language] }}</dd>
        {% endfor %}
      </dl>
      <form method="post" action="{{ start_url }}">
        <label for="contact">{{ labels.contact[language] }}</label>
        <input id="contact" name="contact" value="{{ contact }}" autocomplete="username"
          autocapitalize="none" maxlength="254" required {{ "autofocus" if error else "" }} />
        {{ show_error() }}
        <button>{{ labels.send_code[language] }}</button>
      </form>
      {% elif step == "code" %}
      <h1>{{ labels.code_title[language] }}</h1>
      <p>{{ labels.code_sent[language] }} <strong>{{ contact }}</strong>.</p>
      <form method="post" action="/delete-account/confirm?lang={{ language }}">
        <input type="hidden" name="contact" value="{{ contact }}" />
        <label for="code">{{ labels.code[language] }}</label>
        <input id="code" name="code" value="{{ code }}" inputmode="numeric"
          autocomplete="one-time-code" required autofocus />
        {% if is_dob_required %}
        <label for="dob">{{ labels.dob[language] }}</label>
        <input id="dob" name="dob" type="date" max="9999-12-31" autocomplete="bday" required />
        {% endif %}
        {{ show_error() }}
        <button class="danger">{{ labels.confirm[language] }}</button>
      </form>
      <a href="{{ start_url }}">{{ labels.start_over[language] }}</a>
      {% else %}
      <h1>{{ result[0][language] }}</h1>
      {% for paragraph in result[1:] %}
      <p>{{ paragraph[language] }}</p>
      {% endfor %}
      <a href="{{ start_url }}">{{ labels.start_over[language] }}</a>
      {% endif %}
    </main>
    <footer>
      {{ labels.help[language] }} <a href="tel:{{ help_phone }}">{{ formatted_help_phone }}</a>
    </footer>
  </body>
</html>
