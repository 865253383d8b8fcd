<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ page_title }} | Tidytuft</title>
  <style>{% include "support/page.css" %}</style>
</head>
<body>
  <main>
    <header>
      <div>
        <p class="brand">Tidytuft</p>
        <h1>{{ page_title }}</h1>
      </div>
      <div class="companion" aria-hidden="true">{% include "support/companion.svg" %}</div>
    </header>
    {% block content %}{% endblock %}
  </main>
  <footer>
    <nav aria-label="Pages">
      {% for link_slug, link_title in page_titles.items %}
      <a href="/{{ link_slug }}"{% if link_slug == slug %} aria-current="page"{% endif %}>{{ link_title }}</a>
      {% endfor %}
    </nav>
    <p>Run by {{ operator_name }}. Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </footer>
</body>
</html>
