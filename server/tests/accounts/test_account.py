import pytest


async def test_contact_info_is_shown_to_other_admins(home, add_admin):
    admin = await add_admin(home)

    await admin.patch(
        "/account", json={"displayName": " Invitee ", "phoneNumber": "+1 (212) 555-0142"}
    )

    entry = (await home.send("GET", "/admins"))["admins"][1]
    assert (entry["displayName"], entry["phoneNumber"]) == ("Invitee", "+1 (212) 555-0142")


async def test_null_clears_a_field_and_an_omitted_one_is_kept(user):
    await user.patch("/account", json={"displayName": "Invitee", "phoneNumber": "5550142"})

    account = (await user.patch("/account", json={"phoneNumber": None})).json()

    assert (account["displayName"], account["phoneNumber"]) == ("Invitee", None)


@pytest.mark.parametrize(
    "body",
    [
        {"displayName": "Invitee\nBcc: x@example.com"},
        {"displayName": "x" * 41},
        {"phoneNumber": "555"},
        {"phoneNumber": "5550142\n"},
    ],
)
async def test_invalid_contact_info_is_refused(user, body):
    assert (await user.patch("/account", json=body)).status_code == 422


async def test_new_name_notifies_the_other_admins(home, add_admin, listen_to_events):
    admin = await add_admin(home)
    events = await listen_to_events(home.client)

    await admin.patch("/account", json={"displayName": "Invitee"})

    assert (await events.wait_for_topic("admins"))["locationId"] == home.location_id
