"""Typed operations on a gateway. This is the only package that contains TR-181 paths."""
