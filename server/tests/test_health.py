async def test_health_reports_both_dependencies(client):
    assert (await client.get("/health")).json() == {"database": "up", "redis": "up"}
