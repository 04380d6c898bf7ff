from datetime import timedelta

import pytest

from tests.support.responses import get_error
from trellis.diagnostics.service import iterate_reports
from trellis.diagnostics.tasks import delete_old_reports

FIELDS = {
    "kind": "render",
    "appVersion": "1.0.0",
    "osName": "ios",
    "osVersion": "18.1",
    "errorType": "TypeError",
}


def upload_report(client, stack=b"DeviceRow:1:2345", **fields):
    return client.post("/diagnostics", data=FIELDS | fields, files={"stack": ("stack.txt", stack)})


async def list_reports(runtime):
    return [report async for report in iterate_reports(runtime)]


async def test_report_is_stored_without_a_token(client, runtime):
    await upload_report(client, route="GET /locations/:id/speed-tests", status="500")

    [report] = await list_reports(runtime)
    assert (report["error_type"], report["status"]) == ("TypeError", 500)


async def test_lines_that_are_not_frames_are_dropped(client, runtime):
    await upload_report(
        client, b"homeowner@example.com\nA4:11:62:0B:3C:9D\n\xff\x00\r\nDeviceRow:1:23"
    )

    assert (await list_reports(runtime))[0]["stack_frames"] == ["DeviceRow:1:23"]


@pytest.mark.parametrize(
    "fields",
    [
        {"route": "GET /locations/6f1c2a90-7b1e-4c55-9d0a-2f6f3d1b8e44"},
        {"route": "GET /this-phone?ipAddress=192.168.1.20"},
        {"errorType": "No user homeowner@example.com"},
    ],
)
async def test_identifying_values_are_refused(client, fields):
    assert get_error(await upload_report(client, **fields)) == (422, "validation_failed")


@pytest.mark.parametrize(("size_kib", "status_code"), [(255, 204), (257, 413)])
async def test_upload_is_limited_to_256_kib(client, size_kib, status_code):
    assert (await upload_report(client, b"x" * size_kib * 1024)).status_code == status_code


@pytest.mark.parametrize("name", ["diagnostics_rate_limit_per_ip", "diagnostics_rate_limit_total"])
async def test_uploads_are_rate_limited(client, override_settings, name):
    override_settings(**{name: "1/hour"})
    await upload_report(client)

    assert get_error(await upload_report(client)) == (429, "rate_limited")


async def test_cleanup_deletes_only_reports_of_30_days(client, runtime, clock, jobs):
    await upload_report(client, errorType="OldError")
    clock.advance(timedelta(days=1))
    await upload_report(client, errorType="NewError")
    clock.advance(timedelta(days=29))

    await jobs.run(delete_old_reports)

    assert [report["error_type"] for report in await list_reports(runtime)] == ["NewError"]
