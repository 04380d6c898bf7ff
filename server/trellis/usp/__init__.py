"""The USP (TR-369) Controller: wire format, connections and routing, without product logic."""
