from dev.api_client import check_response, create_user_client
from dev.homes import Home


async def add_admins(home: Home) -> None:
    """Name the owner, add a second admin, and invite a third."""
    check_response(await home.client.patch("/account", json={"displayName": "Homeowner"}))
    api_url = str(home.client.base_url)
    async with await create_user_client(home.runtime, api_url, "partner.demo@example.com") as admin:
        contact = {"displayName": "Partner", "phoneNumber": "(212) 555-0142"}
        check_response(await admin.patch("/account", json=contact))
        await home.add_admin(admin)
    await home.send("POST", "/invites", {"email": "invitee@example.com"})
