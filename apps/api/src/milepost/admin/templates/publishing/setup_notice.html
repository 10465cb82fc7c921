{% for step, is_done in setup_steps if not is_done and not step.is_optional %}
  {% if loop.first %}
    <div class="notice tone-primary align-items-center">
      <i class="fa-solid fa-list-check" aria-hidden="true"></i>
      <span class="flex-fill">Setup has {{ loop.length | count_of("step") }} left. Next: {{ step.title | lower }}.</span>
      <a class="btn btn-sm btn-primary" href="/admin/checklist">Finish setup</a>
    </div>
  {% endif %}
{% endfor %}
