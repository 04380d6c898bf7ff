import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from trellis.core.schemas import ApiModel, Timestamp
from trellis.gateway.broadcast import SecurityProtocol
from trellis.gateway.state import Band
from trellis.wifi.models import WifiChangeFailure, WifiChangeStatus

MAX_SSID_BYTES = 32


def validate_ssid(ssid: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in ssid):
        raise ValueError("must not contain control characters")
    byte_count = len(ssid.encode())
    if byte_count > MAX_SSID_BYTES:
        raise ValueError(f"must be at most {MAX_SSID_BYTES} UTF-8 bytes, but is {byte_count}")
    return ssid


def validate_password(password: str) -> str:
    for character in password:
        if not " " <= character <= "~":
            raise ValueError(f"must be printable ASCII, but contains {character!r}")
    if password != password.strip():
        raise ValueError("must not start or end with a space")
    if not any(character.isalpha() for character in password):
        raise ValueError("must contain at least one letter")
    if not any(character.isdigit() for character in password):
        raise ValueError("must contain at least one digit")
    return password


Ssid = Annotated[str, Field(min_length=1, max_length=MAX_SSID_BYTES), AfterValidator(validate_ssid)]
WifiPassword = Annotated[str, Field(min_length=8, max_length=63), AfterValidator(validate_password)]


class WifiChangeCreate(ApiModel):
    id: UUID | None = Field(default=None, description="Makes a repeated request idempotent.")
    ssid: Ssid
    password: WifiPassword = Field(repr=False)


class GuestChangeCreate(ApiModel):
    """An omitted field keeps its value. Turning the network off clears its end time."""

    id: UUID | None = Field(default=None, description="Makes a repeated request idempotent.")
    is_enabled: bool | None = None
    ssid: Ssid | None = None
    regenerate_password: bool = False
    ends_at: Timestamp | None = Field(default=None, description="Null removes the end time.")


class GuestNetworkResponse(ApiModel):
    ssid: str
    password: str | None = Field(repr=False, description="Null before the first change.")
    is_enabled: bool
    is_isolated: bool = Field(description="True only if the gateway has confirmed it.")
    ends_at: datetime | None


class WifiResponse(ApiModel):
    ssid: str
    password: str = Field(repr=False)
    updated_at: datetime
    security_protocols: list[SecurityProtocol] = Field(description="Empty until first read.")
    bands: list[Band] = Field(description="Empty until first read.")
    guest: GuestNetworkResponse | None = Field(description="Null if the gateway has no support.")


class WifiChangeResponse(ApiModel):
    id: UUID
    ssid: str
    status: WifiChangeStatus
    failure: WifiChangeFailure | None
    created_at: datetime
    deadline_at: datetime
