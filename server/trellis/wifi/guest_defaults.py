"""The name and the passwords that the server proposes for a guest network."""

import secrets
import string

from trellis.wifi.schemas import MAX_SSID_BYTES

# Guests type the password, so it has one letter case and none of the look-alikes i, l, o, 0 and 1.
_LETTERS = [letter for letter in string.ascii_lowercase if letter not in "ilo"]
_DIGITS = "23456789"


def generate_guest_password() -> str:
    """Return a password such as `kwnt-hzpa-dmqe-4827`, which has 66 bits of entropy."""
    groups = [
        "".join(secrets.choice(alphabet) for _ in range(4))
        for alphabet in (_LETTERS, _LETTERS, _LETTERS, _DIGITS)
    ]
    return "-".join(groups)


def suggest_guest_ssid(primary_ssid: str) -> str:
    """Return `primary_ssid` with a suffix, shortened to fit at a character boundary."""
    suffix = " Visitors" if primary_ssid.endswith(" Guest") else " Guest"
    prefix = primary_ssid.encode()[: MAX_SSID_BYTES - len(suffix)].decode(errors="ignore")
    return prefix.rstrip() + suffix
