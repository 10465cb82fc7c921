{% import "macros/ui.html" as ui with context %}
{{ ui.fact("License", profile.licence_number) }}
{{ ui.fact("Case", profile.case_number) }}
{{ ui.fact("Address", [profile.address_line, profile.city, [profile.region, profile.postcode] | select | join(" ")] | select | join(", ") or none) }}
