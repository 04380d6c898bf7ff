import pytest

from tests.simulator.controller import CLIENT_MAC, EXTENDER_MAC, NETWORK

pytestmark = pytest.mark.usefixtures("gateway")


async def test_a_new_host_is_announced_with_its_unique_key(controller, gateway):
    await controller.add_subscription("ObjectCreation", "Device.Hosts.Host.", ID="host-added")
    gateway.home.add_client(CLIENT_MAC.upper())
    notification = await controller.receive_notification()
    assert notification.subscription_id == "host-added"
    assert dict(notification.obj_creation.unique_keys) == {"PhysAddress": CLIENT_MAC}


async def test_an_unplugged_extender_is_announced_as_a_deletion(controller, gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TX1")
    await controller.add_subscription("ObjectDeletion", f"{NETWORK}Device.*.")
    gateway.home.unplug_extender(EXTENDER_MAC)
    assert (await controller.receive_notification()).obj_deletion.obj_path == f"{NETWORK}Device.2."


async def test_a_departure_is_announced_as_a_value_change(controller, gateway):
    gateway.home.add_client(CLIENT_MAC)
    await controller.add_subscription(
        "ValueChange", "Device.Unknown.Value,Device.Hosts.Host.*.Active"
    )
    gateway.home.disconnect_client(CLIENT_MAC)
    change = (await controller.receive_notification()).value_change
    assert (change.param_path, change.param_value) == ("Device.Hosts.Host.1.Active", "0")


async def test_a_write_is_announced_as_a_value_change(controller):
    await controller.add_subscription("ValueChange", "Device.WiFi.SSID.*.SSID")
    await controller.set_values("Device.WiFi.SSID.1.", SSID="Home")
    assert (await controller.receive_notification()).value_change.param_value == "Home"


async def test_roaming_announces_the_disassociation_last(controller, gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TX1")
    gateway.home.add_client(CLIENT_MAC)
    await controller.add_subscription("Event", "Device.WiFi.DataElements.")
    gateway.home.roam_client(CLIENT_MAC, EXTENDER_MAC)
    names = [(await controller.receive_notification()).event.event_name for _ in range(2)]
    assert names == ["Associated!", "Disassociated!"]


async def test_a_command_result_needs_a_matching_subscription(controller):
    await controller.add_subscription("OperationComplete", "Device.IP.Diagnostics.")
    await controller.start_command("Device.WiFi.NeighboringWiFiDiagnostic()")
    while await controller.get_objects("Device.LocalAgent.Request."):
        pass
    assert controller.notifications.empty()


async def test_an_unacknowledged_notification_is_retried_with_its_message_id(controller, gateway):
    await controller.add_subscription("ObjectCreation", "Device.Hosts.Host.", NotifRetry="true")
    gateway.home.add_client(CLIENT_MAC)
    assert await controller.notifications.get() == await controller.notifications.get()


async def test_notifications_can_be_duplicated(controller, gateway):
    await controller.add_subscription("ObjectCreation", "Device.Hosts.Host.")
    gateway.behavior.duplicates_notifications = True
    gateway.home.add_client(CLIENT_MAC)
    assert await controller.notifications.get() == await controller.notifications.get()


async def test_a_remote_reboot_is_answered_and_then_announced(controller):
    await controller.add_subscription("Event", "Device.Boot!", Persistent="true")
    body = await controller.start_command("Device.Reboot()")
    assert body.response.operate_resp.operation_results[0].HasField("req_output_args")
    assert (await controller.receive_notification()).event.params["Cause"] == "RemoteReboot"


async def test_a_reboot_discards_subscriptions_that_are_not_persistent(controller, gateway):
    await controller.add_subscription("Event", "Device.Boot!")
    gateway.reboot()
    assert gateway.get_values("Device.LocalAgent.Subscription.") == {}


async def test_a_factory_reset_is_followed_by_onboarding_and_no_boot_event(controller, gateway):
    await controller.add_subscription("Event", "Device.Boot!", Persistent="true")
    gateway.factory_reset()
    assert (await controller.receive_notification()).HasField("on_board_req")
