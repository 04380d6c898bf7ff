from trellis.core.logging import redact_secret_paths


def test_gateway_token_is_redacted_from_a_logged_path():
    entry = {"event": '"WebSocket /usp/0a1b2c?eid=os::1" [accepted]'}

    redacted = redact_secret_paths(None, "info", entry)

    assert redacted["event"] == '"WebSocket /[redacted]?eid=os::1" [accepted]'


def test_transfer_url_is_redacted_from_a_traceback():
    entry = {"exception": 'File "/trellis/usp/client.py"\nError: http://host/transfers/0a1b2c'}

    redacted = redact_secret_paths(None, "error", entry)

    assert redacted == {
        "exception": 'File "/trellis/usp/client.py"\nError: http://host/transfers/[redacted]'
    }
