{% extends "invite_layout.html" %}
{% block link %}trellis://invite/{{ code }}{% endblock %}
{% block action %}Open in Trellis{% endblock %}
{% block footnote %}Nothing happens? Install the Trellis app on your phone, then open this page there. Sign in with the address that received the invite.{% endblock %}
