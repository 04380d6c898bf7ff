{% extends "layout.html" %}
{% from "button.html" import render_button %}
{% block heading %}{{ alert.title }}{% endblock %}
{% block content %}
{% set color = {"critical": "#ff7a7a", "warning": "#fbbf24", "info": "#4cc2ff"}[definition.severity] %}
<p style="margin: 0 0 12px; color: {{ color }}; font-size: 13px; font-weight: 600">{{ definition.severity | capitalize }} · <bdi>{{ location_name }}</bdi></p>
<p style="margin: 0; color: #9aa8bc">{{ alert.summary }}</p>
<h2 style="margin: 24px 0 0; font-size: 15px">What to do</h2>
<ol style="margin: 0; padding-left: 22px">
  {% for step in alert.steps %}
  <li style="margin-top: 8px">{{ step }}</li>
  {% endfor %}
</ol>
{{ render_button(link, "View alert") }}
{% endblock %}
{% block footnote %}You get this e-mail because you’re an admin of <bdi>{{ location_name }}</bdi>. We only e-mail alerts that can’t wait.{% endblock %}
