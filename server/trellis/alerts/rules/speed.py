"""Internet tests that fall far short of the plan, or of the location's usual speed."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from statistics import median
from typing import NamedTuple

from trellis.alerts.findings import Finding
from trellis.alerts.models import AlertRule

MEDIAN_PERIOD = timedelta(days=30)


class DownloadResult(NamedTuple):
    at: datetime
    mbps: float


def find_slow_internet(
    results: Sequence[DownloadResult], plan_speed_mbps: int | None, now: datetime
) -> list[Finding]:
    """`results` is oldest first."""
    results = [result for result in results if now - result.at < MEDIAN_PERIOD]
    if len(results) < 2:
        return []
    previous, latest = results[-2:]
    expected_mbps = plan_speed_mbps or median(result.mbps for result in results)
    threshold = expected_mbps / 2
    if max(previous.mbps, latest.mbps) >= threshold:
        return []
    expectation = "your plan’s" if plan_speed_mbps else "your usual"
    return [
        Finding(
            rule=AlertRule.SLOW_INTERNET,
            subject="speed",
            title="Your internet is slow",
            summary=(
                f"Your last two tests reached less than half of {expectation} "
                f"{expected_mbps:,.0f} Mbps: {_format_rate(previous.mbps)}, "
                f"then {_format_rate(latest.mbps)}."
            ),
            steps=(
                "Pause large downloads and backups, then test again.",
                "Tighten the coax cable by hand, and restart the gateway.",
                "If it’s still slow, share your speed history with your provider.",
            ),
            threshold=threshold,
            started_at=previous.at,
            expires_at=previous.at + MEDIAN_PERIOD,
        )
    ]


def _format_rate(mbps: float) -> str:
    return f"{mbps:.1f} Mbps" if mbps < 10 else f"{mbps:,.0f} Mbps"
