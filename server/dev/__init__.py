"""Development stand-ins and tooling. Production code imports nothing from this package."""
