"""The TR-181 data model, as a schema whose values are read from the Device on demand.

Nothing is materialized, so a request costs only as much as the objects that it names.
"""
