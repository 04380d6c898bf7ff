"""Imports every model, so that Alembic sees all tables."""

import trellis.accounts.models
import trellis.activity.models
import trellis.admins.models
import trellis.alerts.models
import trellis.auth.models
import trellis.devices.history_models
import trellis.devices.models
import trellis.diagnostics.models
import trellis.equipment.models
import trellis.locations.models
import trellis.outages.models
import trellis.profiles.models
import trellis.speed_tests.models
import trellis.sync.models
import trellis.tuning.models
import trellis.wifi.models  # noqa: F401
from trellis.core.database import Base

metadata = Base.metadata
