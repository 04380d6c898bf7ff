"""The time zones that a user chooses from. Hermes cannot list them on the phone."""

from datetime import datetime
from functools import cache
from importlib.resources import files
from typing import NamedTuple
from zoneinfo import ZoneInfo

from trellis.locations.schemas import TimeZoneResponse
from trellis.locations.utc_offsets import get_utc_offset_minutes


class CatalogEntry(NamedTuple):
    zone: ZoneInfo
    country: str | None
    region: str | None


def list_time_zones(now: datetime) -> list[TimeZoneResponse]:
    return [
        TimeZoneResponse(
            name=zone.key,
            country=country,
            region=region,
            utc_offset_minutes=get_utc_offset_minutes(zone, now),
        )
        for zone, country, region in _load_catalog()
    ]


@cache
def _load_catalog() -> list[CatalogEntry]:
    # zone.tab has a row for every country, whereas zone1970.tab lists Oslo under Berlin.
    countries = dict(_read_table("iso3166.tab"))
    entries = [
        CatalogEntry(ZoneInfo(name), countries[country_code], comments[0] if comments else None)
        for country_code, _, name, *comments in _read_table("zone.tab")
    ]
    return [*entries, CatalogEntry(ZoneInfo("UTC"), None, "Coordinated Universal Time")]


def _read_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]
