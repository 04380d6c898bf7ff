"""Builds the tuner's inputs, and drives its reviews."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from dev.simulator import Band as SimulatedBand
from dev.simulator import NeighborNetwork
from tests.support.sync import wait_for_sync
from trellis.gateway.channel_scan import ChannelScan
from trellis.gateway.radios import Radio
from trellis.gateway.state import Band
from trellis.tuning.models import TuningChange, TuningKind, TuningOutcome
from trellis.tuning.scheduling import request_review
from trellis.tuning.tasks import start_tuning_reviews

NOW = datetime(2027, 3, 1, 12, tzinfo=UTC)
BAND = SimulatedBand.GHZ_2_4


def build_radio(radio_id="a", channel=6, foreign_airtime=0.7, load=0.1, **overrides):
    values = {
        "extender_mac": None,
        "band": Band.GHZ_2_4,
        "usable_channels": tuple(range(1, 12)),
        "can_change_channel": True,
        "busy_airtime": foreign_airtime + load * (1 - foreign_airtime),
    }
    return Radio(
        id=radio_id, channel=channel, foreign_airtime=foreign_airtime, **(values | overrides)
    )


def build_scans(busy_airtimes):
    return [ChannelScan(channel, busy) for channel, busy in busy_airtimes.items()]


def build_change(minutes_ago, outcome=TuningOutcome.IMPROVED, **overrides):
    values = {
        "created_at": NOW - timedelta(minutes=minutes_ago),
        "kind": TuningKind.CHANNEL,
        "radio_id": "a",
        "band": Band.GHZ_2_4,
        "previous_channel": 1,
        "channel": 6,
        "value_before": 40,
    }
    return TuningChange(outcome=outcome, **(values | overrides))


class TunedHome:
    def __init__(self, home, jobs, clock):
        self.home = home
        self.gateway = home.gateway
        self._jobs = jobs
        self._clock = clock

    def get_radio(self, node_mac=None):
        return self.gateway.home.get_node(node_mac).radios[BAND]

    def add_neighbor(self, channel, load=0.7):
        self.gateway.home.neighbors[str(channel)] = NeighborNetwork(
            bssid=f"02:00:00:00:00:{channel:02}", ssid="Flat", band=BAND, channel=channel, load=load
        )

    async def run_review(self):
        async with self.home.runtime.database.transaction() as session:
            await request_review(session, UUID(self.home.location_id), self._clock.now())
        await self.run_due_reviews()

    async def run_due_reviews(self, **delay):
        await wait_for_sync()
        self._clock.advance(timedelta(**delay))
        await self._jobs.run(start_tuning_reviews)
        await self._jobs.wait_until_idle()

    async def list_changes(self):
        return (await self.home.send("GET", "/tuning/changes"))["items"]

    async def list_outcomes(self):
        return [change["outcome"] for change in await self.list_changes()]

    async def list_interference_alerts(self):
        alerts = (await self.home.send("GET", "/alerts?status=open"))["items"]
        return [alert for alert in alerts if alert["rule"] == "interference"]

    def count_commands(self, name):
        return sum(name in write.path for write in self.gateway.writes)
