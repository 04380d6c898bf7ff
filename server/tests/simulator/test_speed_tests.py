import asyncio
import socket

import pytest
import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.responses import StreamingResponse

pytestmark = pytest.mark.usefixtures("gateway")

DIAGNOSTICS = "Device.IP.Diagnostics."
FILE_BYTES = 200_000


@pytest.fixture
def upload_sizes():
    return []


@pytest.fixture
async def base_url(upload_sizes):
    app = FastAPI()

    @app.get("/file")
    async def download_file():
        return Response(bytes(FILE_BYTES))

    @app.get("/stream")
    async def download_stream():
        async def generate_chunks():
            while True:
                yield bytes(FILE_BYTES)
                await asyncio.sleep(0)

        return StreamingResponse(generate_chunks())

    @app.put("/file")
    async def upload_file(request: Request):
        upload_sizes.append(len(await request.body()))

    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None))
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


async def test_a_download_reports_the_bytes_that_it_received(controller, base_url):
    outputs = await controller.run_command(
        f"{DIAGNOSTICS}DownloadDiagnostics()", DownloadURL=f"{base_url}/file"
    )
    assert (outputs["Status"], outputs["TestBytesReceived"]) == ("Complete", str(FILE_BYTES))


async def test_a_time_based_download_ends_an_endless_stream(controller, gateway, base_url):
    gateway.behavior.max_test_seconds = 0.05
    outputs = await controller.run_command(
        f"{DIAGNOSTICS}DownloadDiagnostics()",
        DownloadURL=f"{base_url}/stream",
        TimeBasedTestDuration="10",
    )
    assert outputs["Status"] == "Complete"


async def test_a_refused_download_fails(controller, base_url):
    outputs = await controller.run_command(
        f"{DIAGNOSTICS}DownloadDiagnostics()", DownloadURL=f"{base_url}/missing"
    )
    assert outputs == {"Status": "Error_TransferFailed"}


@pytest.mark.parametrize(
    "inputs", [{"TestFileLength": str(FILE_BYTES)}, {"TimeBasedTestDuration": "10"}]
)
async def test_an_upload_reports_the_bytes_that_arrived(
    controller, gateway, base_url, upload_sizes, inputs
):
    gateway.behavior.max_test_seconds = 0.05
    outputs = await controller.run_command(
        f"{DIAGNOSTICS}UploadDiagnostics()", UploadURL=f"{base_url}/file", **inputs
    )
    assert upload_sizes == [int(outputs["TestBytesSent"])]


async def test_a_ping_reports_the_configured_latency(controller, gateway):
    gateway.behavior.latency_ms = 2.5
    outputs = await controller.run_command(
        f"{DIAGNOSTICS}IPPing()",
        Host="127.0.0.1",
        ProtocolVersion="Any",
        NumberOfRepetitions="3",
        Timeout="1000",
        DataBlockSize="56",
    )
    assert (outputs["SuccessCount"], outputs["AverageResponseTimeDetailed"]) == ("3", "2500")
