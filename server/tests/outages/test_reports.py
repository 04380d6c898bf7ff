import csv
from datetime import datetime, timedelta
from uuid import UUID

import pytest

from dev.demo.history import add_outages
from dev.demo.speed_tests import add_speed_history
from trellis.outages.models import Outage, OutageCause
from trellis.outages.service import PAGE_SIZE
from trellis.outages.tasks import RETENTION, delete_expired_outages

NOW = datetime.fromisoformat("2027-03-20T12:00-04:00")


@pytest.fixture
async def home(create_home, clock):
    clock.set(NOW)
    return await create_home(name="Café", time_zone="America/New_York")


async def add_outage(home, start, hours, cause=OutageCause.PROVIDER):
    started_at = datetime.fromisoformat(start)
    ended_at = started_at + timedelta(hours=hours) if hours else None
    async with home.runtime.database.transaction() as session:
        session.add(
            Outage(
                location_id=UUID(home.location_id),
                started_at=started_at,
                ended_at=ended_at,
                cause=cause,
            )
        )


async def read_csv(home, route):
    response = await home.client.get(f"{home.path}{route}")
    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    return list(csv.DictReader(response.text.splitlines()))


async def test_summary_splits_an_outage_at_local_midnights(home):
    # March 14 has 23 hours.
    await add_outage(home, "2027-03-13T23:00-05:00", hours=26)
    days = (await home.send("GET", "/outages/summary"))["days"]
    hours_by_day = {
        day["day"]: day["offlineSeconds"] / 3600 for day in days if day["offlineSeconds"]
    }
    assert hours_by_day == {"2027-03-13": 1, "2027-03-14": 23, "2027-03-15": 2}


async def test_summary_omits_restarts_and_older_outages(home):
    await add_outage(home, "2027-03-18T10:00Z", hours=1)
    await add_outage(home, "2027-03-17T10:00Z", hours=0.1, cause=OutageCause.RESTART)
    await add_outage(home, "2027-01-10T10:00Z", hours=5)
    summary = await home.send("GET", "/outages/summary")
    assert (summary["outageCount"], summary["offlineSeconds"], summary["longestSeconds"]) == (
        1,
        3600,
        3600,
    )


async def test_summary_counts_an_ongoing_outage_until_now(home):
    await add_outage(home, "2027-03-20T10:00-04:00", hours=None)
    assert (await home.send("GET", "/outages/summary"))["offlineSeconds"] // 3600 == 2


async def test_second_page_holds_the_older_outages(home):
    await add_outages(home, day_count=200)
    first_page = await home.send("GET", "/outages")
    last_page = await home.send("GET", f"/outages?cursor={first_page['nextCursor']}")
    assert (len(first_page["items"]), last_page["nextCursor"]) == (PAGE_SIZE, None)
    assert last_page["items"][0]["startedAt"] < first_page["items"][-1]["startedAt"]


async def test_outage_export_is_in_local_time(home):
    await add_outage(home, "2027-03-04T15:00Z", hours=1.5)
    assert await read_csv(home, "/outages/export") == [
        {
            "Location": "Café",
            "Start": "2027-03-04 10:00:00",
            "End": "2027-03-04 11:30:00",
            "Time zone": "America/New_York",
            "Length (minutes)": "90.0",
            "Cause": "Internet provider",
        }
    ]


async def test_speed_export_holds_every_result_of_its_kind(home):
    await add_speed_history(home, 40)
    assert len(await read_csv(home, "/speed-tests/export?kind=internet")) == 40
    assert await read_csv(home, "/speed-tests/export?kind=wifi") == []


@pytest.mark.parametrize("route", ["/outages/export", "/speed-tests/export?kind=internet"])
@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("<b>Home</b>", "<b>Home</b>"),
        ('A",=1+1;"B', 'A",=1+1;"B'),
    ],
)
async def test_name_stays_text(home, route, name, expected_cell):
    await home.send("PATCH", "", {"name": name})
    await add_outage(home, "2027-03-04T15:00Z", hours=1)
    await add_speed_history(home, 1)
    assert [row["Location"] for row in await read_csv(home, route)] == [expected_cell]


async def test_retention_keeps_recent_and_ongoing_outages(home, jobs):
    expired_start = (NOW - RETENTION - timedelta(days=1)).isoformat()
    await add_outage(home, expired_start, hours=1, cause=OutageCause.POWER)
    await add_outage(home, expired_start, hours=None, cause=OutageCause.UNKNOWN)
    await add_outage(home, "2027-03-04T15:00Z", hours=1)
    await jobs.run(delete_expired_outages)
    outages = (await home.send("GET", "/outages"))["items"]
    assert [outage["cause"] for outage in outages] == ["provider", "unknown"]


async def test_summary_covers_30_days(home):
    days = (await home.send("GET", "/outages/summary"))["days"]

    assert (days[0]["day"], days[-1]["day"]) == ("2027-02-19", "2027-03-20")


async def test_summary_omits_the_outages_of_another_location(home, create_home):
    await add_outage(await create_home(), "2027-03-18T10:00Z", hours=1)

    assert (await home.send("GET", "/outages/summary"))["outageCount"] == 0
