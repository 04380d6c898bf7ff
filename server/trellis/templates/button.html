{% macro render_button(link, label) %}
<a href="{{ link }}" style="display: block; margin: 24px 0 0; padding: 16px; background: #2bdd94; border-radius: 16px; color: #03140c; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none">{{ label }}</a>
{% endmacro %}
