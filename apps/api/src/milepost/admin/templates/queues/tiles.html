<nav class="queue-tiles" aria-label="Queues">
  {% for key, queue in queues.items() %}
    <a class="card queue-tile" href="/admin/queues/{{ key }}" {% if key == current_key %}aria-current="page"{% endif %}>
      <span class="icon-tile tone-{{ 'primary' if counts[key] else 'muted' }}"><i class="fa-solid fa-{{ queue.icon }}" aria-hidden="true"></i></span>
      <span>
        <span class="figure-value {% if not counts[key] %}text-secondary{% endif %}">{{ "%d+" % max_count if counts[key] > max_count else counts[key] }}</span>
        <span class="text-secondary">{{ queue.title }}</span>
      </span>
    </a>
  {% endfor %}
</nav>
