{% extends "layout.html" %}
{% from "button.html" import render_button %}
{% block heading %}View your alert{% endblock %}
{% block content %}
<p style="margin: 0; color: #9aa8bc">The details and the steps to fix it are in the Trellis app.</p>
{{ render_button(link, "Open in Trellis") }}
{% endblock %}
{% block footnote %}Not on your phone? Open Trellis there and tap the bell on Home.{% endblock %}
