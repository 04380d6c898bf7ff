{% extends "invite_layout.html" %}
{% block link %}{{ link }}{% endblock %}
{% block action %}View invite{% endblock %}
{% block footnote %}This invite works for {{ lifetime_days }} days, and only when you sign in as {{ email }}. If you don’t know the sender, you can ignore this e-mail.{% endblock %}
