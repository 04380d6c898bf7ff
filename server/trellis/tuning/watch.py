"""What the process that holds a gateway's socket observes in order to request reviews."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from trellis.gateway.state import NetworkState
from trellis.tuning.channel_policy import RESCAN_INTERVAL
from trellis.tuning.monitor import AirtimeMonitor
from trellis.tuning.steering_policy import list_weak_hosts


@dataclass(slots=True)
class TuningWatch:
    location_id: UUID
    # None for a gateway that cannot tune channels.
    monitor: AirtimeMonitor | None
    weak_macs: set[str] = field(default_factory=set)
    steering_requested_at: datetime | None = None

    def record_state(self, state: NetworkState, now: datetime) -> bool:
        """Return whether to request a review for a host that was weak in two readings in a row."""
        previous_macs = self.weak_macs
        self.weak_macs = {host.mac for host in list_weak_hosts(state)}
        has_other_node = any(extender.is_online for extender in state.extenders)
        requested_at = self.steering_requested_at
        is_recently_requested = requested_at is not None and now < requested_at + RESCAN_INTERVAL
        if not has_other_node or is_recently_requested or previous_macs.isdisjoint(self.weak_macs):
            return False
        self.steering_requested_at = now
        return True
