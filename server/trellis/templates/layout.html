<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }}</title>
  </head>
  {# Styles are inline because mail clients drop style sheets. #}
  <body style="margin: 0; padding: 32px 20px; background: #050b14; color: #f4f8fc; font: 15px/21px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto">
      <p style="margin: 0 0 16px; color: #2bdd94; font-size: 20px; font-weight: 700">
        {# Mail clients that drop SVG still show the name. #}
        <svg width="32" height="32" viewBox="0 0 48 48" aria-hidden="true" style="margin-right: 4px; vertical-align: -9px"><rect width="48" height="48" rx="14" fill="#2bdd94"/><g stroke="#03140c" stroke-linecap="round" stroke-linejoin="round" fill="none"><path d="M11.5 15.5a18 18 0 0 1 25 0M16.5 20.5a11 11 0 0 1 15 0" stroke-width="3"/><path d="M24 26.5 16 37h16Z" stroke-width="2"/></g><g fill="#03140c"><circle cx="24" cy="26.5" r="3.4"/><circle cx="16" cy="37" r="3"/><circle cx="32" cy="37" r="3"/></g></svg>
        Trellis
      </p>
      <div style="padding: 24px; background: #0e1724; border: 1px solid #1e2b40; border-radius: 22px; overflow-wrap: anywhere">
        <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </div>
      <p style="margin: 16px 0 0; color: #9aa8bc; font-size: 13px; line-height: 18px">{% block footnote %}{% endblock %}</p>
    </div>
  </body>
</html>
