"""The control API: reads mail, creates test data, sets the clock and drives the simulator."""
