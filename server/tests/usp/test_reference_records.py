"""Decodes bytes captured from OB-USP-A, the Broadband Forum's reference Agent."""

import json
from pathlib import Path

import pytest

from dev.simulator.agent.connection import encode_connect_record
from trellis.usp import responses
from trellis.usp.errors import GatewayRefusedError
from trellis.usp.generated.usp_msg_pb2 import Body, Get, Header, Msg, Request
from trellis.usp.messages import build_notify_response
from trellis.usp.records import decode_record, encode_record

AGENT_ID = "os::A41162-SN0001"
CONTROLLER_ID = "self::mesh-controller"
RECORDS = {
    name: bytes.fromhex(data)
    for name, data in json.loads(Path(__file__).with_name("reference_records.json").read_text())[
        "records"
    ].items()
}


def decode_body(name):
    return decode_record(RECORDS[name]).message.body


def test_connect_record_keeps_its_empty_oneof_member():
    data = encode_connect_record(from_id=AGENT_ID, to_id=CONTROLLER_ID)
    assert data == RECORDS["websocket_connect"]


def test_disconnect_record_has_no_message():
    record = decode_record(RECORDS["disconnect_7104"])
    assert (record.from_id, record.record_type, record.message) == (AGENT_ID, "disconnect", None)


def test_get_encodes_max_depth_as_fixed32():
    request = Request(get=Get(param_paths=["Device.WiFi.AccessPoint.1."], max_depth=1))
    message = Msg(header=Header(msg_id="m8", msg_type=Header.GET), body=Body(request=request))
    data = encode_record(message, from_id=CONTROLLER_ID, to_id=AGENT_ID)
    assert data == RECORDS["get_max_depth_request"]


def test_notify_response_matches_the_one_that_the_agent_accepted():
    message = build_notify_response(decode_record(RECORDS["notify_event_boot"]).message)
    data = encode_record(message, from_id=CONTROLLER_ID, to_id=AGENT_ID)
    assert data == RECORDS["notify_event_boot_response"]


def test_get_returns_parameters_by_object_path():
    assert responses.parse_get(decode_body("get_max_depth_response").response.get_resp) == {
        "Device.WiFi.AccessPoint.1.": {"SSIDReference": "Device.WiFi.SSID.1"}
    }


def test_get_omits_invalid_paths():
    response = decode_body("get_invalid_and_empty_response").response
    assert responses.parse_get(response.get_resp) == {}


def test_supported_data_model_lists_parameters():
    response = decode_body("get_supported_dm_response").response
    objects = responses.parse_supported_dm(response.get_supported_dm_resp)
    assert "ScheduleRef" in objects["Device.Hosts.AccessControl.{i}."].parameters


def test_error_reports_the_code_of_the_failed_parameter():
    with pytest.raises(GatewayRefusedError, match="7011"):
        responses.parse_body(decode_body("set_error_atomic_response"), "set")


def test_error_does_not_quote_the_refused_value():
    with pytest.raises(GatewayRefusedError) as refusal:
        responses.parse_body(decode_body("set_error_atomic_response"), "set")
    assert "maybe" not in str(refusal.value)


@pytest.mark.parametrize(
    ("name", "error_code"),
    [("set_failure_partial_response", "7021"), ("set_optional_parameter_failure_response", "7011")],
)
def test_partly_applied_set_is_a_refusal(name, error_code):
    with pytest.raises(GatewayRefusedError, match=error_code):
        responses.parse_set(decode_body(name).response.set_resp)


def test_set_of_a_search_without_matches_affects_nothing():
    assert responses.parse_set(decode_body("set_empty_search_response").response.set_resp) == []


def test_add_returns_the_instantiated_path():
    response = decode_body("add_access_control_response").response
    assert responses.parse_add(response.add_resp) == ["Device.Hosts.AccessControl.1."]


def test_delete_of_a_missing_instance_succeeds():
    assert responses.parse_delete(decode_body("delete_missing_response").response.delete_resp) == []


def test_failed_synchronous_command_is_a_refusal():
    response = decode_body("operate_missing_argument_response").response
    with pytest.raises(GatewayRefusedError, match="7004"):
        responses.parse_command_result(response.operate_resp.operation_results[0], "IPPing()")


def test_failed_asynchronous_command_is_a_refusal():
    completion = decode_body("notify_oper_complete_failure").request.notify.oper_complete
    with pytest.raises(GatewayRefusedError, match="7022"):
        responses.parse_command_result(completion, "DownloadDiagnostics()")
