"""The base class of API bodies, and the field types that several features share."""

import unicodedata
from datetime import datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 40
# Near the years 1 and 9999, conversion to another time zone overflows.
MIN_YEAR, MAX_YEAR = 1900, 2999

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


def validate_year(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}, but is {value.year}")
    return value


Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year)]

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_control_characters),
]

# Pydantic matches patterns with Rust's regex, whose `$` does not match before a final line feed.
MacAddress = Annotated[str, StringConstraints(pattern=r"^([0-9A-F]{2}:){5}[0-9A-F]{2}$")]

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
