from trellis.alerts.catalog import RULES


def test_each_rule_has_its_category_and_severity():
    assert {rule: (entry.category, entry.severity) for rule, entry in RULES.items()} == {
        "gateway_offline": ("performance", "critical"),
        "gateway_unstable": ("performance", "critical"),
        "extender_offline": ("performance", "warning"),
        "extender_weak_link": ("performance", "warning"),
        "device_weak_signal": ("performance", "info"),
        "slow_internet": ("performance", "warning"),
        "interference": ("performance", "warning"),
        "weak_encryption": ("security", "critical"),
        "wps_pin": ("security", "warning"),
        "remote_administration": ("security", "warning"),
        "upnp_port": ("security", "warning"),
        "new_device": ("security", "info"),
        "address_change": ("security", "warning"),
    }
