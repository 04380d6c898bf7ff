"""Insecure settings on the gateway."""

from collections.abc import Sequence
from uuid import UUID

from trellis.alerts.findings import Finding
from trellis.alerts.models import AlertRule
from trellis.devices.models import Device
from trellis.gateway.security import OpenPort, SecurityState, WeakNetwork


def find_insecure_settings(
    state: SecurityState, gateway_node_id: UUID | None, online_devices: Sequence[Device]
) -> list[Finding]:
    findings = []
    if state.weak_networks:
        findings.append(_describe_weak_encryption(state.weak_networks))
    if state.is_wps_pin_enabled:
        findings.append(_describe_wps_pin())
    if state.is_remote_administration_enabled:
        findings.append(_describe_remote_administration(gateway_node_id))
    # One finding per host, so that accepting a console's ports hides no other device's.
    for address in dict.fromkeys(port.host_address for port in state.upnp_ports):
        ports = [port for port in state.upnp_ports if port.host_address == address]
        device = next((item for item in online_devices if address and item.ip == address), None)
        findings.append(_describe_open_ports(ports, device))
    return findings


def _describe_weak_encryption(networks: Sequence[WeakNetwork]) -> Finding:
    open_networks = [network for network in networks if network.weakness == "open"]
    names = " and ".join(f"“{network.ssid}”" for network in open_networks or networks)
    return Finding(
        rule=AlertRule.WEAK_ENCRYPTION,
        subject="encryption",
        title="Wi-Fi has no password" if open_networks else "Wi-Fi uses old security",
        summary=(
            f"Anyone nearby can join {names} without a password."
            if open_networks
            else f"The security of {names} is outdated, and someone nearby could break it."
        ),
        steps=(
            "Choose “Secure my Wi-Fi” in the app. Your network keeps its name.",
            "Devices disconnect briefly. If one asks for the password, find it in My Wi-Fi.",
            "Look through your devices for any that you don’t recognize.",
        ),
        is_mailed=True,
    )


def _describe_wps_pin() -> Finding:
    return Finding(
        rule=AlertRule.WPS_PIN,
        subject="wps",
        title="Wi-Fi can be joined with a PIN",
        summary="PIN pairing is on. Someone nearby could guess the PIN and join.",
        steps=(
            "Choose “Turn off PIN pairing”. Your devices stay connected.",
            "Add new devices with your Wi-Fi password or its QR code.",
        ),
    )


def _describe_remote_administration(gateway_node_id: UUID | None) -> Finding:
    return Finding(
        rule=AlertRule.REMOTE_ADMINISTRATION,
        subject="remote-administration",
        title="Gateway settings are exposed",
        summary="Remote access is on, so anyone online can try to sign in to your gateway.",
        steps=(
            "Choose “Turn off remote access”. Trellis keeps working wherever you are.",
            "If nobody at home turned it on, tell your provider.",
        ),
        node_id=gateway_node_id,
    )


def _describe_open_ports(ports: Sequence[OpenPort], device: Device | None) -> Finding:
    """`ports` lead to one host. `device` is that host, if it is online."""
    opener = device.name if device else "A device"
    numbers = {port.external_port for port in ports}
    if len(numbers) > 1:
        opened_ports = f"{len(numbers)} ports"
    else:
        opened_ports = f"port {ports[0].external_port}" if ports[0].external_port else "a port"
    return Finding(
        rule=AlertRule.UPNP_PORT,
        subject=f"upnp:{ports[0].host_address}",
        title=f"{opener} can be reached from outside",
        summary=(
            f"{opener} opened {opened_ports} to the internet without asking. "
            "Game consoles do this for online play, but so does malware."
        ),
        steps=(
            "If you expect this, as from a game console, mark this alert resolved.",
            "Otherwise choose “Close ports”. Devices can then no longer open ports by themselves.",
        ),
        device_id=device.id if device else None,
    )
