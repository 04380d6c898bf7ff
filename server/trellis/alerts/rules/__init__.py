"""The alert rules: pure functions from what gateways report, and the time, to findings."""
