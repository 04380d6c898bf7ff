"""The demo login and its locations. Each feature's sample data is one module of this package."""

from dev.demo.loading import DEMO_EMAIL, create_demo_home, load_demo_data

__all__ = ["DEMO_EMAIL", "create_demo_home", "load_demo_data"]
