"""The base class of API bodies, and the field types that several features share."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, StringConstraints
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 40


API_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    serialize_by_alias=True,
    from_attributes=True,
)


class ApiModel(BaseModel):
    model_config = API_CONFIG


def reject_control_characters(value: str) -> str:
    for character in value:
        if unicodedata.category(character) in {"Cc", "Zl", "Zp"}:
            raise ValueError(f"contains the control character U+{ord(character):04X}")
    return value


Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_control_characters),
]

# Pydantic matches patterns with Rust's regex, whose `$` does not match before a final line feed.
MacAddress = Annotated[str, StringConstraints(pattern=r"^([0-9A-F]{2}:){5}[0-9A-F]{2}$")]

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
