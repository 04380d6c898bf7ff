from trellis.core.database import Database
from trellis.health.router import check_dependency, ping_database


async def test_health_reports_both_dependencies(client):
    assert (await client.get("/health")).json() == {"database": "up", "redis": "up"}


async def test_missing_database_is_down(settings):
    database = Database(
        settings.model_copy(update={"database_url": f"{settings.database_url}_missing"})
    )

    assert await check_dependency(ping_database(database)) == "down"
