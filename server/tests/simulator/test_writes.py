import pytest

from dev.simulator import InsecureSetting, NetworkRole, Write
from tests.simulator.controller import ACCESS_CONTROL, CLIENT_MAC, NETWORK, build_add, build_set
from trellis.usp.generated.usp_msg_pb2 import Delete, Request

pytestmark = pytest.mark.usefixtures("gateway")

VALID_THEN_INVALID = {
    "Device.Time.": {"LocalTimeZone": "EST5"},
    "Device.WiFi.SSID.1.": {"SSID": "Renamed", "Enable": "maybe"},
}
SET_SSID = f"{NETWORK}SetSSID()"


async def test_an_atomic_set_that_fails_changes_nothing(controller, gateway):
    body = await controller.send_request(build_set(VALID_THEN_INVALID))
    assert (body.error.err_code, body.error.param_errs[0].err_code) == (7004, 7011)
    assert (gateway.time_zone, gateway.ssid) == ("UTC0", "Trellis-3C9D")


async def test_a_partial_set_applies_the_other_objects(controller, gateway):
    body = await controller.send_request(build_set(VALID_THEN_INVALID, allow_partial=True))
    assert body.response.set_resp.updated_obj_results[1].oper_status.oper_failure.err_code == 7021
    assert (gateway.time_zone, gateway.ssid) == ("EST5", "Trellis-3C9D")


async def test_a_failed_optional_parameter_is_listed_in_a_success(controller):
    body = await controller.send_request(build_set(VALID_THEN_INVALID, required=False))
    success = body.response.set_resp.updated_obj_results[1].oper_status.oper_success
    [result] = success.updated_inst_results
    assert (dict(result.updated_params), result.param_errs[0].err_code) == (
        {"SSID": "Renamed"},
        7011,
    )


async def test_a_set_whose_search_matches_nothing_succeeds(controller):
    body = await controller.send_request(
        build_set({f'{ACCESS_CONTROL}[Alias=="a"].': {"Enable": "1"}})
    )
    assert body.response.set_resp.updated_obj_results[0].oper_status.HasField("oper_success")


async def test_a_set_of_a_missing_instance_fails(controller):
    body = await controller.send_request(build_set({f"{ACCESS_CONTROL}9.": {"Enable": "1"}}))
    assert body.error.err_code == 7016


@pytest.mark.parametrize("time_zone", ["America/Chicago", "IST-2IDT,M3.4.4/26,M10.5.0"])
async def test_a_time_zone_that_the_reference_agent_rejects_is_rejected(controller, time_zone):
    body = await controller.send_request(build_set({"Device.Time.": {"LocalTimeZone": time_zone}}))
    assert body.error.param_errs[0].err_code == 7012


async def test_an_atomic_add_with_a_duplicate_key_creates_no_row(controller):
    row = {"PhysAddress": CLIENT_MAC}
    body = await controller.send_request(build_add(ACCESS_CONTROL, row, row))
    assert body.error.param_errs[0].err_code == 7025
    assert await controller.get_objects(ACCESS_CONTROL) == {}


async def test_a_partial_add_fails_only_the_duplicate(controller):
    row = {"PhysAddress": CLIENT_MAC}
    body = await controller.send_request(build_add(ACCESS_CONTROL, row, row, allow_partial=True))
    results = body.response.add_resp.created_obj_results
    assert [result.oper_status.oper_failure.err_code for result in results] == [0, 7025]


async def test_a_delete_of_a_missing_instance_succeeds(controller):
    body = await controller.send_request(Request(delete=Delete(obj_paths=[f"{ACCESS_CONTROL}9."])))
    assert body.response.delete_resp.deleted_obj_results[0].oper_status.HasField("oper_success")


async def test_an_atomic_delete_that_fails_keeps_every_row(controller):
    path = await controller.add_row(ACCESS_CONTROL, PhysAddress=CLIENT_MAC)
    await controller.send_request(Request(delete=Delete(obj_paths=[path, "Device.Unknown.1."])))
    assert list(await controller.get_objects(ACCESS_CONTROL)) == [path]


async def test_writes_are_recorded(controller, gateway):
    await controller.set_values("Device.Time.", LocalTimeZone="EST5")
    assert gateway.writes == [Write("set", "Device.Time.", {"LocalTimeZone": "EST5"})]


async def test_an_unknown_command_gives_an_error_message(controller):
    assert (await controller.start_command("Device.Unknown()")).error.err_code == 7026


async def test_a_missing_input_fails_the_command(controller):
    body = await controller.start_command(SET_SSID, SSID="Home")
    assert body.response.operate_resp.operation_results[0].cmd_failure.err_code == 7004


async def test_adding_and_removing_a_network_renames_it(controller, gateway):
    await controller.run_command(
        SET_SSID, SSID="Home", AddRemoveChange="Add", PassPhrase="maple2048"
    )
    await controller.run_command(SET_SSID, SSID="Trellis-3C9D", AddRemoveChange="Remove")
    assert (gateway.ssid, gateway.passphrase) == ("Home", "maple2048")


async def test_a_failing_step_leaves_the_network(controller, gateway):
    gateway.behavior.failing_ssid_step = "Remove"
    outputs = await controller.run_command(SET_SSID, SSID="Trellis-3C9D", AddRemoveChange="Remove")
    assert (outputs["Status"], gateway.ssid) == ("Error_Other", "Trellis-3C9D")


async def test_a_guest_network_is_isolated(controller, gateway):
    await controller.run_command(SET_SSID, SSID="Guests", AddRemoveChange="Add", Type="Guest")
    [network] = [row for row in gateway.get_networks() if row.role is NetworkRole.GUEST]
    assert network.is_isolated


async def test_removing_the_guest_network_disconnects_its_clients(controller, gateway):
    await controller.run_command(SET_SSID, SSID="Guests", AddRemoveChange="Add", Type="Guest")
    gateway.home.add_client(CLIENT_MAC, is_guest=True)
    await controller.run_command(SET_SSID, SSID="Guests", AddRemoveChange="Remove")
    assert await controller.get_values("Device.Hosts.Host.*.Active") == ["0"]


@pytest.mark.parametrize(
    ("setting", "path", "secure_value"),
    [
        (InsecureSetting.WEP, "Device.WiFi.AccessPoint.*.Security.ModeEnabled", "WPA2-Personal"),
        (InsecureSetting.TKIP, "Device.WiFi.AccessPoint.*.Security.EncryptionMode", "AES"),
        (InsecureSetting.WPS_PIN, "Device.WiFi.AccessPoint.*.WPS.Enable", "false"),
        (InsecureSetting.REMOTE_ADMINISTRATION, "Device.UserInterface.HTTPAccess.2.Enable", "0"),
        (InsecureSetting.UPNP_PORT, "Device.NAT.PortMapping.*.Enable", "false"),
    ],
)
async def test_a_write_clears_an_insecure_setting(gateway, setting, path, secure_value):
    gateway.enable_insecure_setting(setting)
    assert gateway.has_insecure_setting(setting)
    gateway.set_value(path, secure_value)
    assert not gateway.has_insecure_setting(setting)
