{% extends "base.html" %}
{% block body %}
{% import "macros/ui.html" as ui with context %}
{% set staff = request.state.staff %}
<a class="visually-hidden-focusable" href="#content">Skip to content</a>
<div class="shell">
  <aside class="sidebar">
    <a class="brand" href="/admin/"><img src="/admin/static/logo.svg" alt="">Milepost</a>
    <form class="input-icon" action="/admin/accounts" role="search" aria-label="Accounts">
      <span class="input-icon-addon"><i class="fa-solid fa-magnifying-glass" aria-hidden="true"></i></span>
      <input class="form-control" type="search" name="q" id="account-search" maxlength="200"
             placeholder="Find an account" title="Press / to search" aria-keyshortcuts="/" aria-label="Find an account" autocomplete="off">
    </form>
    <nav aria-label="Main">
      {% for group in menu_groups %}
        {% for view in views if view.menu_group == group and view.is_accessible(request) %}
          {% if loop.first %}<div class="menu-heading">{{ group }}</div>{% endif %}
          <a class="menu-item" href="/admin{{ view.path }}" {% if view.is_active(request) %}aria-current="page"{% endif %}>
            <i class="{{ view.icon }}" aria-hidden="true"></i>{{ view.menu_label }}
          </a>
        {% endfor %}
      {% endfor %}
    </nav>
    <form class="signed-in" action="/admin/logout" method="post">
      {{ csrf_input(request) }}
      <div class="text-truncate">
        <div class="fw-semibold text-truncate">{{ staff.name }}</div>
        <div class="meta">{{ staff.role | label }}</div>
      </div>
      <button class="btn btn-sm">Sign out</button>
    </form>
  </aside>
  <main class="content" id="content">
    {% for flashed in flashed_messages %}
      {{ ui.notice(flashed.message, "success" if flashed.category == "success" else "primary", "status") }}
    {% endfor %}
    {% block header %}
      <header class="content-header">
        <div>
          {% block breadcrumb %}{% endblock %}
          <h1>{% block heading %}{{ title }}{% endblock %}</h1>
          <div class="text-secondary">{% block subtitle %}{% endblock %}</div>
        </div>
        <div class="btn-list">{% block actions %}{% endblock %}</div>
      </header>
    {% endblock %}
    {% block content %}{% endblock %}
  </main>
</div>
<dialog id="form-dialog" aria-labelledby="form-title"></dialog>
<script src="/admin/static/unsaved-input.js"></script>
{% endblock %}
