import pytest

from trellis.devices.identification import guess_device_name, guess_device_type, is_private_address

MAC = "24:0A:C4:12:4F:2A"


@pytest.mark.parametrize(
    ("host_name", "expected_type"),
    [
        ("Work-iPhone", "phone"),
        ("Galaxy-S24", "phone"),
        ("Galaxy-Tab-A8", "tablet"),
        ("Kitchen-iPad", "tablet"),
        ("MacBook-Air", "laptop"),
        ("DESKTOP-4F2A9K1", "desktop"),
        ("Living-Room-TV", "tv"),
        ("Android-TV", "tv"),
        ("PS5-8F47D9", "console"),
        ("ESP32_CAM", "iot"),
        ("Galaxy-Watch6", "iot"),
        ("Campus-iPhone", "phone"),
        ("Cam-iPhone", "phone"),
        ("Office-Printer", "other"),
    ],
)
def test_type_follows_the_host_name(host_name, expected_type):
    assert guess_device_type(host_name, None, None) == expected_type


def test_vendor_class_decides_without_a_host_name():
    assert guess_device_type(None, "android-dhcp-14", None) == "phone"


def test_mac_vendor_decides_last():
    assert guess_device_type("a1b2", "udhcp 1.30", "Espressif Inc.") == "iot"


@pytest.mark.parametrize(
    ("host_name", "vendor", "expected_name"),
    [
        ("Living-Room-TV.local", None, "Living Room TV"),
        (None, "Espressif Inc.", "Espressif 4F2A"),
        ("*", "Samsung Electronics Co.,Ltd", "Samsung 4F2A"),
        ("", None, "Device 4F2A"),
        ("x" * 64, None, "x" * 40),
    ],
)
def test_default_name(host_name, vendor, expected_name):
    assert guess_device_name(MAC, host_name, vendor) == expected_name


@pytest.mark.parametrize(("mac", "expected"), [("DA:00:00:00:00:01", True), (MAC, False)])
def test_locally_administered_address_is_private(mac, expected):
    assert is_private_address(mac) is expected
