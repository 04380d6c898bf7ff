{% extends "layout.html" %}
{% block heading %}{{ title }}{% endblock %}
{% block content %}
<p style="margin: 0; color: #9aa8bc">{{ message }}</p>
{% endblock %}
