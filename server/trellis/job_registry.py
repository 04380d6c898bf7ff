"""Imports every tasks module, so that JOBS lists all jobs."""

import trellis.auth.tasks  # noqa: F401
from trellis.jobs import JOBS

__all__ = ["JOBS"]
