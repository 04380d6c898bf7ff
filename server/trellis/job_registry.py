"""Imports every tasks module, so that JOBS lists all jobs."""

import trellis.activity.tasks
import trellis.admins.tasks
import trellis.alerts.tasks
import trellis.auth.tasks
import trellis.devices.tasks
import trellis.diagnostics.tasks
import trellis.locations.tasks
import trellis.outages.tasks
import trellis.pauses.tasks
import trellis.speed_tests.tasks
import trellis.sync.tasks
import trellis.tuning.tasks
import trellis.wifi.tasks  # noqa: F401
from trellis.jobs import JOBS

__all__ = ["JOBS"]
