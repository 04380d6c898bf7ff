"""Invite codes: 60 random bits in Crockford's Base32, which has no look-alike characters."""

import re
import secrets

from trellis.core.encryption import hash_token

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4
LOOK_ALIKES = str.maketrans("OIL", "011")


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def normalize_code(text: str) -> str:
    """Ignore letter case and separators, and read O as 0, and I and L as 1."""
    return re.sub(r"[^0-9A-Z]", "", text.upper()).translate(LOOK_ALIKES)


def format_code(text: str) -> str:
    return "-".join(re.findall(f".{{1,{GROUP_LENGTH}}}", normalize_code(text)))


def hash_code(text: str) -> str:
    # The hash has no key, so that a rotation of the encryption key voids no invite.
    return hash_token(normalize_code(text))
