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
      <p style="margin: 0 0 16px; color: #2bdd94; font-size: 20px; font-weight: 700">Trellis</p>
      <div style="padding: 24px; background: #0e1724; border: 1px solid #1e2b40; border-radius: 22px; overflow-wrap: anywhere">
        <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </div>
      <p style="margin: 16px 0 0; color: #9aa8bc; font-size: 13px; line-height: 18px">{% block footnote %}{% endblock %}</p>
    </div>
  </body>
</html>
