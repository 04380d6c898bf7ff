"""Sends invites through the API and reads their codes from the mail."""

import re

import pytest

from dev.api_client import check_response

CODE_PATTERN = re.compile(r"/invite/(\S+)")


def request_invite(home, email, sender=None):
    return (sender or home.client).post(f"{home.path}/invites", json={"email": email})


async def list_invited_emails(home):
    return [invite["email"] for invite in (await home.send("GET", "/admins"))["invites"]]


async def get_roles(home, client=None):
    admins = (await (client or home.client).get(f"{home.path}/admins")).json()["admins"]
    return {admin["email"]: admin["role"] for admin in admins}


@pytest.fixture
def send_invite(mailbox):
    async def send_and_read_code(home, email, sender=None):
        check_response(await request_invite(home, email, sender))
        return CODE_PATTERN.search(mailbox.get_messages(email)[0].text)[1]

    return send_and_read_code
