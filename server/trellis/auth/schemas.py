from typing import Annotated

from pydantic import BeforeValidator, Field, StringConstraints

from trellis.core.schemas import ApiModel, EmailAddress


def remove_white_space(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeSent(ApiModel):
    resend_after_seconds: int


class CodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[
        str,
        StringConstraints(pattern=r"^[0-9]{6}$"),
        BeforeValidator(remove_white_space),
        Field(description="White space is ignored."),
    ]


class SessionRevocation(ApiModel):
    token_hash: str = Field(
        pattern=r"^[0-9a-f]{64}$", description="The session token's SHA-256, in hexadecimal."
    )


class SessionToken(ApiModel):
    token: str
