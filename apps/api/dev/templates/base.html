<!doctype html>
<html lang="{{ language or 'en' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %}</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f7f8fc; --surface: #ffffff; --muted: #eef1f7; --divider: #dcdfe8;
        --text: #141f33; --secondary: #566074; --primary: #7c35e8; --on-primary: #ffffff;
        --soft: #efe7fc; --danger: #b91c1c;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #060c17; --surface: #0b1220; --muted: #111a2b; --divider: #232b3a;
          --text: #ffffff; --secondary: #a8abb0; --primary: #ab8ae6; --on-primary: #140b26;
          --soft: #1f1640; --danger: #f87171;
        }
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 15px/22px Roboto, system-ui, sans-serif; }
      main { max-width: 460px; margin: 0 auto; padding: 28px 20px 40px; }
      main.wide { max-width: 680px; }
      a { color: var(--primary); }
      :focus-visible { outline: 2px solid var(--primary); outline-offset: -2px; }
      h1 { margin: 14px 0 4px; font-size: 24px; line-height: 30px; }
      h2 { margin: 32px 0 4px; font-size: 18px; }
      p { margin: 0; overflow-wrap: anywhere; }
      label { display: block; margin: 16px 0 6px; font-size: 13px; font-weight: 600; }
      input { width: 100%; height: 56px; padding: 0 16px; border: 1.5px solid var(--divider); border-radius: 16px; background: var(--surface); color: inherit; font: inherit; font-size: 17px; }
      input::placeholder { color: var(--secondary); }
      input:focus { border-color: var(--primary); outline: none; }
      input[aria-invalid] { border-color: var(--danger); }
      button { width: 100%; border: 0; background: none; color: inherit; font: inherit; cursor: pointer; }
      button:active { opacity: 0.7; }
      .badge { display: inline-block; padding: 3px 10px; border-radius: 99px; background: var(--soft); color: var(--primary); font-size: 12px; font-weight: 700; }
      .secondary { color: var(--secondary); }
      .error { margin-top: 6px; color: var(--danger); font-size: 13px; }
      .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
      .submit { height: 56px; margin-top: 24px; border-radius: 99px; background: var(--primary); color: var(--on-primary); font-size: 16px; font-weight: 700; }
      .card { margin: 16px 0 0; padding: 16px; border: 1px solid var(--divider); border-radius: 16px; background: var(--surface); }
      .card header { display: flex; align-items: baseline; gap: 8px; margin-bottom: 8px; }
      .card time { margin-left: auto; font-size: 13px; }
      .empty { padding-block: 32px; text-align: center; }
      .rows { padding: 0; overflow: hidden; }
      .row { display: block; padding: 12px 16px; text-align: left; }
      .row + .row { border-top: 1px solid var(--divider); }
      .row:hover { background: var(--muted); }
      dt { color: var(--secondary); font-size: 13px; }
      dd { margin: 0 0 12px; font-weight: 600; user-select: all; }
      dd.code { margin: 0; font-size: 34px; line-height: 44px; letter-spacing: 0.1em; }
      .row strong { display: block; font-variant-numeric: tabular-nums; }
      .body { white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <main class="{% block main_class %}{% endblock %}">{% block content %}{% endblock %}</main>
  </body>
</html>
