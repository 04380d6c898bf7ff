"""Rendering of the mails and pages in trellis/templates. Only `.html` files are escaped."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("trellis"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(file_name: str, **context: object) -> str:
    return environment.get_template(file_name).render(context)
