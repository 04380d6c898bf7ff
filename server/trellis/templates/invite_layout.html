{% extends "layout.html" %}
{% block heading %}Help manage <bdi>{{ location_name }}</bdi>{% endblock %}
{% block content %}
<p style="margin: 0; color: #9aa8bc">
  <bdi style="color: #f4f8fc; font-weight: 600">{{ inviter_name or inviter_email }}</bdi>
  {% if inviter_name %}
  ({{ inviter_email }})
  {% endif %}
  invited you to be an admin. You’ll see what’s connected, pause devices and share the <span style="white-space: nowrap">Wi-Fi</span>, all from your own account.
</p>
<a href="{% block link %}{% endblock %}" style="display: block; margin: 24px 0; padding: 16px; background: #2bdd94; border-radius: 16px; color: #03140c; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none">{% block action %}{% endblock %}</a>
<p style="margin: 0; color: #9aa8bc">Or open the Trellis app, tap “I have an invite” and enter this code:</p>
<p style="margin: 12px 0 0; padding: 18px 8px; background: #17233a; border-radius: 16px; font-size: 20px; font-weight: 700; letter-spacing: 1px; text-align: center; user-select: all">{{ code }}</p>
{% endblock %}
