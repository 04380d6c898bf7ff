{% extends "layout.html" %}
{% block heading %}Your sign-in code{% endblock %}
{% block content %}
<p style="margin: 0; color: #9aa8bc">Enter it in the Trellis app. It works once, for {{ lifetime_minutes }} minutes.</p>
<p style="margin: 20px 0 0; padding: 20px; background: #17233a; border-radius: 16px; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
{% endblock %}
{% block footnote %}If you didn’t ask for a code, you can ignore this e-mail. Never share the code with anyone.{% endblock %}
