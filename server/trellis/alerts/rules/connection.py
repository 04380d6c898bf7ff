"""A gateway that is offline, or that keeps disconnecting."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from trellis.alerts.findings import Finding
from trellis.alerts.models import AlertRule, Disconnection

CONNECTION_RULES = frozenset({AlertRule.GATEWAY_OFFLINE, AlertRule.GATEWAY_UNSTABLE})

SUBJECT = "gateway"
OFFLINE_ALERT_DELAY = timedelta(minutes=2)
FLAP_COUNT = 5
FLAP_WINDOW = timedelta(minutes=10)
STABLE_PERIOD = timedelta(minutes=10)


def find_connection_problems(
    gateway_node_id: UUID | None,
    offline_since: datetime | None,
    disconnections: Sequence[Disconnection],
    now: datetime,
) -> list[Finding]:
    """`offline_since` is None while the location is online. `disconnections` is oldest first."""
    episode = _select_current_episode(disconnections, offline_since is not None, now)
    is_unstable = any(
        last.started_at - first.started_at <= FLAP_WINDOW
        for first, last in zip(episode, episode[FLAP_COUNT - 1 :], strict=False)
    )
    if offline_since and (not is_unstable or now - offline_since >= OFFLINE_ALERT_DELAY):
        return [_describe_offline_gateway(gateway_node_id, offline_since)]
    if not is_unstable:
        return []
    expires_at = (
        offline_since + OFFLINE_ALERT_DELAY
        if offline_since
        else _get_end(episode[-1]) + STABLE_PERIOD
    )
    return [_describe_unstable_gateway(gateway_node_id, episode, expires_at)]


def _select_current_episode(
    disconnections: Sequence[Disconnection], is_offline: bool, now: datetime
) -> list[Disconnection]:
    """Return the disconnections since the last `STABLE_PERIOD` without one."""
    episode: list[Disconnection] = []
    for disconnection in disconnections:
        if episode and disconnection.started_at - _get_end(episode[-1]) >= STABLE_PERIOD:
            episode = []
        episode.append(disconnection)
    if episode and not is_offline and now - _get_end(episode[-1]) >= STABLE_PERIOD:
        return []
    return episode


def _get_end(disconnection: Disconnection) -> datetime:
    return disconnection.ended_at or disconnection.started_at


def _describe_offline_gateway(node_id: UUID | None, offline_since: datetime) -> Finding:
    return Finding(
        rule=AlertRule.GATEWAY_OFFLINE,
        subject=SUBJECT,
        title="Your gateway is offline",
        summary="We can’t reach your gateway, so your home probably has no internet.",
        steps=(
            "Check that the gateway is plugged in and its light is on.",
            "Tighten the coax cable by hand, at the gateway and at the wall.",
            "Unplug the gateway for 10 seconds, then give it 2 minutes to start.",
            "If the light doesn’t turn solid white, ask your provider about an outage.",
        ),
        node_id=node_id,
        is_mailed=True,
        started_at=offline_since,
        delay=OFFLINE_ALERT_DELAY,
        recurrence_window=STABLE_PERIOD,
    )


def _describe_unstable_gateway(
    node_id: UUID | None, episode: Sequence[Disconnection], expires_at: datetime
) -> Finding:
    return Finding(
        rule=AlertRule.GATEWAY_UNSTABLE,
        subject=SUBJECT,
        title="Your internet keeps dropping",
        summary=(
            f"Your gateway lost its connection {len(episode)} times in a row. "
            "A loose cable is the most common cause."
        ),
        steps=(
            "Tighten the coax cable by hand, at the gateway and at the wall.",
            "Remove any splitter, and plug the gateway straight into a wall outlet.",
            "If it keeps dropping, ask your provider to check the line. "
            "This alert clears after 10 steady minutes.",
        ),
        node_id=node_id,
        is_mailed=True,
        started_at=episode[0].started_at,
        expires_at=expires_at,
        recurrence_window=STABLE_PERIOD,
    )
