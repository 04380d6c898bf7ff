"""Interference that tuning could not fix."""

from collections.abc import Sequence
from dataclasses import dataclass
from operator import attrgetter

from trellis.alerts.findings import Finding
from trellis.alerts.models import AlertRule
from trellis.gateway.state import Band


@dataclass(frozen=True)
class CongestedRadio:
    band: Band
    node_name: str
    # The fraction of the time for which other networks hold the channel.
    foreign_airtime: float


def find_interference(radios: Sequence[CongestedRadio]) -> list[Finding]:
    """One neighbor disturbs several nodes, so each band gets one finding, for its worst radio."""
    worst_radios = {
        radio.band: radio for radio in sorted(radios, key=attrgetter("foreign_airtime"))
    }
    return [_describe_interference(radio) for radio in worst_radios.values()]


def build_subject(band: Band) -> str:
    return f"interference:{band}"


def _describe_interference(radio: CongestedRadio) -> Finding:
    return Finding(
        rule=AlertRule.INTERFERENCE,
        subject=build_subject(radio.band),
        title=f"Wi-Fi is crowded on {radio.band} GHz",
        summary=(
            f"Other networks keep the air around {radio.node_name} busy "
            f"{radio.foreign_airtime:.0%} of the time, and automatic tuning couldn’t fix it."
        ),
        steps=(
            f"Move {radio.node_name} away from windows and from walls shared with neighbors.",
            "Turn off old routers and hotspots in your home.",
            "Connect TVs and consoles by cable where you can. We’ll keep looking for a "
            "quieter channel.",
        ),
    )
