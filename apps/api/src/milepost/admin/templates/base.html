{# Replaces the library's base, whose CDN font and inline scripts the Content-Security-Policy refuses. #}
<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{{ title }}{% endblock %} · Milepost</title>
  <link rel="icon" href="/admin/static/logo.svg">
  <link rel="stylesheet" href="/admin/static/css/vendor/tabler.min.css">
  <link rel="stylesheet" href="/admin/static/css/vendor/fontawesome.min.css">
  <link rel="stylesheet" href="/admin/static/theme.css">
  <link rel="stylesheet" href="/admin/static/layout.css">
  <link rel="stylesheet" href="/admin/static/work.css">
  <link rel="stylesheet" href="/admin/static/publishing.css">
  <script src="/admin/static/admin.js"></script>
  {% block head %}{% endblock %}
</head>
<body>{% block body %}{% endblock %}</body>
</html>
