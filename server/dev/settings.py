"""Settings with the defaults that production deliberately lacks."""

import base64
from typing import Literal

from pydantic import EmailStr, HttpUrl, SecretStr

from dev.listeners import LOOPBACK_HOST
from trellis.core.settings import EncryptionKey, Origins, Settings

PUBLIC_ENCRYPTION_KEY = base64.urlsafe_b64encode(b"not a secret: development only..").decode()
RAISED_RATE_LIMIT = "100000/hour"


class DevelopmentSettings(Settings):
    database_url: str = "postgresql://postgres@localhost/trellis_dev"
    # Seeding inserts a year of history in single statements.
    database_timeout_seconds: float = 30
    redis_url: str = "redis://localhost:6379"
    redis_prefix: str = "trellis-dev"
    encryption_key: EncryptionKey = SecretStr(PUBLIC_ENCRYPTION_KEY)
    # The preview's origin depends on the port and the host address that Metro gets.
    cors_origins: Origins = ["*"]  # noqa: RUF012
    public_url: HttpUrl = HttpUrl(f"http://{LOOPBACK_HOST}:8000")
    smtp_host: str = LOOPBACK_HOST
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_from: EmailStr = "trellis@example.com"
    transfer_base_url: HttpUrl = HttpUrl(f"http://{LOOPBACK_HOST}:8001")
    # At the simulator's default rates, a test moves 60 MB over loopback.
    speed_test_duration_seconds: int = 4


def raise_rate_limits(settings: Settings) -> None:
    for name in Settings.model_fields:
        if "rate_limit" in name:
            setattr(settings, name, RAISED_RATE_LIMIT)
