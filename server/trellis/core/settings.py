"""Server settings. Each field is read from the environment variable of its upper-case name."""

from typing import Annotated, Literal

import limits
from cryptography.fernet import Fernet
from pydantic import AfterValidator, EmailStr, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_rate_limit(value: str) -> str:
    limits.parse_many(value)
    return value


def validate_encryption_key(value: SecretStr) -> SecretStr:
    Fernet(value.get_secret_value())
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
"""One or more limits separated by semicolons, such as `1/30 seconds; 5/hour`."""

EncryptionKey = Annotated[SecretStr, AfterValidator(validate_encryption_key)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    redis_url: str
    redis_prefix: str = "trellis"
    encryption_key: EncryptionKey
    # Still decrypts stored values while they are rotated to encryption_key.
    previous_encryption_key: EncryptionKey | None = None
    cors_origins: list[str] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    controller_endpoint_id: str = "self::trellis-controller"
    gateway_timeout_seconds: float = 10
    gateway_poll_interval_seconds: float = 120
    sync_sweep_interval_seconds: float = 1

    # The tightest limit is per pair of e-mail and IP address, so a stranger cannot lock a user out.
    sign_in_rate_limit_per_pair: RateLimit = "1/30 seconds; 5/hour; 10/day"
    sign_in_rate_limit_per_email: RateLimit = "30/day"
    sign_in_rate_limit_per_ip: RateLimit = "100/hour"
    claim_rate_limit: RateLimit = "10/10 minutes; 30/day"
    # Per location. An open placement meter takes 30 readings a minute.
    link_reading_rate_limit: RateLimit = "150/minute"
