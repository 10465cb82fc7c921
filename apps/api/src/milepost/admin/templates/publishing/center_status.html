{% import "macros/ui.html" as ui with context %}
{% if not center.is_active %}{{ ui.badge("Hidden") }}
{% elif center.hours %}{{ ui.badge("Taking bookings", "success") }}
{% else %}{{ ui.badge("Needs hours", "warning") }}{% endif %}
