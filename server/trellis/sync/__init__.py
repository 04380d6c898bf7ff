"""Stores what connected gateways report, and restores the settings they should have."""
