"""A new table needs a periodic job that deletes from it, or an entry in `BOUNDED_TABLES`."""

import re

from sqlalchemy import event

from trellis.models import metadata

BOUNDED_TABLES = {
    # The provider's inventory and its customers.
    "equipment",
    "users",
    # A limited number of rows for each user or location.
    "locations",
    "admin_memberships",
    "nodes",
    "devices",
    "profiles",
    "pause_schedules",
    "wifi_configs",
    "guest_networks",
    "tuning_reviews",
    "alert_conditions",
    # Deleted with their device, alert or session.
    "device_latest_readings",
    "device_merge_dismissals",
    "alert_reads",
    "alert_mails",
    "push_registrations",
    # The sync sweep deletes the rows of stopped processes.
    "api_processes",
}


async def test_every_table_is_bounded_or_has_a_retention_job(runtime, jobs):
    pruned_tables = set()

    def collect_table(_connection, _cursor, statement, *_arguments):
        pruned_tables.update(re.findall(r"DELETE FROM (\w+)", statement))

    engine = runtime.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", collect_table)
    try:
        await jobs.run_periodic()
    finally:
        event.remove(engine, "before_cursor_execute", collect_table)

    assert metadata.tables.keys() - pruned_tables - BOUNDED_TABLES == set()
