"""Typed operations on a gateway. This is the only package that contains TR-181 paths.

An operation takes a `UspClient` and the gateway's `Capabilities`. Functions named `read_*` send a
Get, and functions named `parse_*` convert its result, a `DataModel`, without further requests.

A mesh is described under Device.WiFi.DataElements, in the terms of IEEE 802.11: a BSS is one
network on one radio, a STA is a client associated with it, and an MLD is a Wi-Fi 7 device with
several links. A gateway without DataElements has only its own rows in Device.WiFi.AccessPoint.
"""
