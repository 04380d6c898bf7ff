from contextlib import suppress

from hypothesis import example, given
from hypothesis import strategies as st

from tests.usp.test_reference_records import RECORDS
from trellis.gateway.notifications import parse_notification
from trellis.usp import responses
from trellis.usp.errors import GatewayRefusedError, MalformedRecordError
from trellis.usp.messages import build_notify_response
from trellis.usp.records import decode_record


@st.composite
def generate_corrupted_records(draw):
    data = bytearray(draw(st.sampled_from(list(RECORDS.values()))))
    for index in draw(st.lists(st.integers(0, len(data) - 1), max_size=3)):
        data[index] = draw(st.integers(0, 255))
    return bytes(data)


@given(st.binary() | generate_corrupted_records())
@example(RECORDS["get_max_depth_response"].replace(b"SSIDReference", b"\x80SIDReference"))
def test_any_input_is_parsed_to_text_or_raises_a_usp_error(data):
    with suppress(MalformedRecordError, GatewayRefusedError):
        message = decode_record(data).message
        if message is None:
            return
        build_notify_response(message)
        parse_notification(message.body.request.notify)
        response = message.body.response
        responses.parse_supported_dm(response.get_supported_dm_resp)
        objects = responses.parse_get(response.get_resp)
        texts = [
            *objects,
            *(value for parameters in objects.values() for value in parameters.values()),
            *responses.parse_set(response.set_resp),
            *responses.parse_add(response.add_resp),
            *responses.parse_delete(response.delete_resp),
        ]
        assert all(isinstance(text, str) for text in texts)
