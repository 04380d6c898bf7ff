async def test_keeps_messages_newest_first(client, mailbox):
    await client.post("/auth/code", json={"email": "first@example.com"})
    await client.post("/auth/code", json={"email": "second@example.com"})

    assert [mail.to for mail in mailbox.messages] == ["second@example.com", "first@example.com"]
