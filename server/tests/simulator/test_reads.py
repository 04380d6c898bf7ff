import pytest

from dev.simulator import CapabilitySet, LedState
from tests.simulator.controller import CLIENT_MAC, EXTENDER_MAC, GATEWAY_MAC, NETWORK, build_get
from trellis.usp.generated.usp_msg_pb2 import GetInstances, GetSupportedDM, Request

pytestmark = pytest.mark.usefixtures("gateway")


@pytest.mark.parametrize("capability_set", CapabilitySet)
async def test_every_readable_object_is_in_the_supported_data_model(controller, gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TX1")
    gateway.home.add_client(CLIENT_MAC, "tv", vendor_class="android-dhcp-14")
    body = await controller.send_request(
        Request(get_supported_dm=GetSupportedDM(obj_paths=["Device."]))
    )
    [result] = body.response.get_supported_dm_resp.req_obj_results
    schema_paths = {
        ".".join("{i}" if segment.isdecimal() else segment for segment in path.split("."))
        for path in await controller.get_objects("Device.")
    }
    assert schema_paths <= {row.supported_obj_path for row in result.supported_objs}


@pytest.mark.parametrize("capability_set", [CapabilitySet.GATEWAY_ONLY])
@pytest.mark.parametrize("path", [NETWORK, "Device.DOCSIS.", "Device.LEDs.", "Device.Schedules."])
async def test_gateway_only_lacks_the_optional_objects(controller, path):
    body = await controller.send_request(Request(get_supported_dm=GetSupportedDM(obj_paths=[path])))
    assert body.response.get_supported_dm_resp.req_obj_results[0].err_code == 7026


@pytest.mark.parametrize(
    ("path", "error_code"),
    [
        ("Device.Unknown.", 7026),
        ("Device.Hosts.Host.9.", 7026),
        ("Device.Hosts.Host.*.Unknown", 7026),
        ('Device.Hosts.Host.[Active==true||HostName=="tv"].', 7008),
        ("Device.Hosts.Host.*.", 0),
    ],
)
async def test_a_bad_path_fails_only_its_own_result(controller, path, error_code):
    body = await controller.send_request(build_get(path, "Device.DeviceInfo."))
    assert [row.err_code for row in body.response.get_resp.req_path_results] == [error_code, 0]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ('HostName=="a.b%22c"', ['a.b"c']),
        ('Active==true&&HostName!="tv"', ['a.b"c']),
        ("WANStats.BytesReceived>9", ["tv"]),
        (f'PhysAddress=="{CLIENT_MAC}"', ["tv"]),
        (f'PhysAddress=="{CLIENT_MAC.upper()}"', []),
    ],
)
async def test_a_search_selects_rows(controller, gateway, search, expected_names):
    gateway.home.add_client(CLIENT_MAC, "tv").download_bytes = 10
    gateway.home.add_client("00:00:5e:00:53:a2", 'a.b"c')
    assert await controller.get_values(f"Device.Hosts.Host.[{search}].HostName") == expected_names


async def test_max_depth_of_one_omits_sub_objects(controller):
    objects = await controller.get_objects("Device.WiFi.AccessPoint.1.", max_depth=1)
    assert list(objects) == ["Device.WiFi.AccessPoint.1."]


async def test_a_path_follows_references(controller):
    path = "Device.WiFi.AccessPoint.2.SSIDReference+.LowerLayers#1+.OperatingFrequencyBand"
    assert await controller.get_values(path) == ["5GHz"]


async def test_a_passphrase_reads_as_empty(controller):
    assert await controller.get_values("Device.WiFi.AccessPoint.1.Security.KeyPassphrase") == [""]


async def test_instance_numbers_are_not_reused(controller, gateway):
    gateway.home.add_client(CLIENT_MAC)
    gateway.home.remove_client(CLIENT_MAC)
    gateway.home.add_client(CLIENT_MAC)
    body = await controller.send_request(
        Request(get_instances=GetInstances(obj_paths=["Device.Hosts.Host."]))
    )
    [row] = body.response.get_instances_resp.req_path_results[0].curr_insts
    assert row.instantiated_obj_path == "Device.Hosts.Host.2."


async def test_a_station_is_under_its_node_with_its_signal_as_rcpi(controller, gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TX1")
    gateway.home.add_client(CLIENT_MAC, node_mac=EXTENDER_MAC, signal_dbm=-60)
    objects = await controller.get_objects(f"{NETWORK}Device.*.Radio.*.BSS.*.STA.*.SignalStrength")
    assert objects == {f"{NETWORK}Device.2.Radio.2.BSS.2.STA.1.": {"SignalStrength": "100"}}


async def test_unplugging_an_extender_removes_its_subtree_and_moves_its_clients(
    controller, gateway
):
    gateway.home.add_extender(EXTENDER_MAC, "TX1")
    child = gateway.home.add_extender("a4:11:62:0b:3c:9f", "TX2", parent_mac=EXTENDER_MAC)
    client = gateway.home.add_client(CLIENT_MAC, node_mac=child.mac)
    gateway.home.unplug_extender(EXTENDER_MAC)
    assert await controller.get_values(f"{NETWORK}Device.*.ID") == [GATEWAY_MAC]
    assert client.node_mac == GATEWAY_MAC


async def test_an_extender_cannot_move_under_its_own_child(gateway):
    gateway.home.add_extender(EXTENDER_MAC, "TX1")
    child = gateway.home.add_extender("a4:11:62:0b:3c:9f", "TX2", parent_mac=EXTENDER_MAC)
    with pytest.raises(ValueError, match="subtree"):
        gateway.home.move_extender(EXTENDER_MAC, child.mac)


async def test_a_blinking_led_has_two_cycle_elements(controller, gateway):
    gateway.set_led(LedState.AMBER)
    assert await controller.get_values("Device.LEDs.LED.*.CycleElement.*.Color") == [
        "FFBF00",
        "000000",
    ]
