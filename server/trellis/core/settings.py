"""Server settings. Each field is read from the environment variable of its upper-case name."""

from typing import Annotated, Literal

import limits
from cryptography.fernet import Fernet
from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    SecretStr,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from redis.asyncio.connection import parse_url
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def validate_database_url(value: str) -> str:
    try:
        make_url(value)
    except (ArgumentError, ValueError) as error:
        # The parser's own message can quote the password.
        raise ValueError("must be like postgresql://user:password@host/database") from error
    return value


def validate_redis_url(value: str) -> str:
    try:
        parse_url(value)
    except ValueError as error:
        raise ValueError("must be like redis://:password@host:6379") from error
    return value


def validate_rate_limit(value: str) -> str:
    limits.parse_many(value)
    return value


def validate_encryption_key(value: SecretStr) -> SecretStr:
    Fernet(value.get_secret_value())
    return value


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
"""One or more limits separated by semicolons, such as `1/30 seconds; 5/hour`."""

Origins = Annotated[list[str], NoDecode, BeforeValidator(split_list)]

EncryptionKey = Annotated[SecretStr, AfterValidator(validate_encryption_key)]


class RedisSettings(BaseSettings):
    """All that the transfer app needs, so that its host holds no other secret."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    redis_url: Annotated[str, AfterValidator(validate_redis_url)]
    redis_prefix: str = "trellis"
    # Prometheus metrics have their own listener, so the public port never serves them.
    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = Field(default=None, ge=1, le=65535)


class Settings(RedisSettings):
    database_url: Annotated[str, AfterValidator(validate_database_url)]
    database_pool_size: int = Field(default=10, ge=1)
    # Of one statement. It is also how long a call waits for a connection that hangs.
    database_timeout_seconds: float = Field(default=5, gt=0)
    encryption_key: EncryptionKey
    # Still decrypts stored values while they are rotated to encryption_key.
    previous_encryption_key: EncryptionKey | None = None
    # The address at which a browser reaches this API. Invite mails link to it.
    public_url: HttpUrl
    cors_origins: Origins = []
    # X-Forwarded-For is ignored unless the connection comes from one of these.
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(split_list)] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    controller_endpoint_id: str = "self::trellis-controller"
    gateway_timeout_seconds: float = Field(default=10, gt=0)
    gateway_poll_interval_seconds: float = Field(default=120, gt=0)
    sync_sweep_interval_seconds: float = Field(default=1, gt=0)
    # Security settings are read at the first poll after this long.
    security_check_interval_seconds: float = Field(default=900, gt=0)

    # Tuning confirms lasting interference within 1.8 times this interval.
    airtime_interval_seconds: float = Field(default=25, gt=0)
    # Leaves workers of the "slow" queue to Wi-Fi changes and speed tests.
    max_concurrent_tuning_reviews: int = Field(default=20, ge=1)

    # The address at which gateways reach `trellis transfers`.
    transfer_base_url: HttpUrl
    # Of each direction. Both and the ping must fit in a test's 60 s.
    speed_test_duration_seconds: int = Field(default=8, ge=1, le=20)
    # Of each direction. A gateway receives it as an unsigned 32-bit integer.
    speed_test_max_bytes: int = Field(default=4_000_000_000, ge=1, lt=2**32)
    # Internet tests share the transfer app's bandwidth; beyond it they would read as slow lines.
    max_concurrent_speed_tests: int = Field(default=20, ge=1)
    # The nightly tests among them. 0 turns nightly tests off for every location.
    max_concurrent_nightly_tests: int = Field(default=15, ge=0)

    # The tightest limit is per pair of e-mail and IP address, so a stranger cannot lock a user out.
    sign_in_rate_limit_per_pair: RateLimit = "1/30 seconds; 5/hour; 10/day"
    sign_in_rate_limit_per_email: RateLimit = "30/day"
    sign_in_rate_limit_per_ip: RateLimit = "100/hour"
    # Per pair. Three wrong tries void a code, so unlimited tries could void each new one.
    verification_rate_limit: RateLimit = "20/hour; 40/day"
    # Per IP address. A refused phone sends its revocation again at its next start.
    revocation_rate_limit: RateLimit = "100/hour"
    # Per admin, of all their locations.
    invite_rate_limit: RateLimit = "20/day"
    # Per user in the app, and per IP address on the invite page.
    invite_lookup_rate_limit: RateLimit = "30/10 minutes; 200/day"
    diagnostics_rate_limit_per_ip: RateLimit = "60/hour"
    # Uploads take no token, so only a total bounds the table.
    diagnostics_rate_limit_total: RateLimit = "2000/hour"
    # Per gateway. With the back-off that the server sets, one reconnects at most 12 times a minute.
    gateway_connection_rate_limit: RateLimit = "30/minute"
    claim_rate_limit: RateLimit = "10/10 minutes; 30/day"
    # Per location. An open placement meter takes 30 readings a minute.
    link_reading_rate_limit: RateLimit = "150/minute"
