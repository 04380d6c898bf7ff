"""Device.IP.Diagnostics: the TR-143 speed test."""

from dev.simulator.commands.speed_tests import run_download, run_ping, run_upload
from dev.simulator.data_model.parameters import Boolean, UnsignedInt, return_constant
from dev.simulator.data_model.schema import Command, ObjectType

MAX_CONNECTIONS = UnsignedInt(return_constant(1))
TRANSFER_INPUTS = ("NumberOfConnections", "TimeBasedTestDuration")
TRANSFER_OUTPUTS = ("Status", "ROMTime", "BOMTime", "EOMTime", "PeriodOfFullLoading")

DIAGNOSTICS = ObjectType(
    {
        "IPv4DownloadDiagnosticsSupported": Boolean(return_constant(True)),
        "IPv4UploadDiagnosticsSupported": Boolean(return_constant(True)),
        "IPv4PingSupported": Boolean(return_constant(True)),
        "IPLayerCapacitySupported": Boolean(return_constant(False)),
        "DownloadDiagnosticsMaxConnections": MAX_CONNECTIONS,
        "UploadDiagnosticsMaxConnections": MAX_CONNECTIONS,
        "DownloadDiagnostics()": Command(
            run_download,
            required_inputs=("DownloadURL",),
            optional_inputs=TRANSFER_INPUTS,
            outputs=(
                *TRANSFER_OUTPUTS,
                "TestBytesReceived",
                "TotalBytesReceived",
                "TestBytesReceivedUnderFullLoading",
            ),
        ),
        "UploadDiagnostics()": Command(
            run_upload,
            required_inputs=("UploadURL",),
            optional_inputs=(*TRANSFER_INPUTS, "TestFileLength"),
            outputs=(
                *TRANSFER_OUTPUTS,
                "TestBytesSent",
                "TotalBytesSent",
                "TestBytesSentUnderFullLoading",
            ),
        ),
        "IPPing()": Command(
            run_ping,
            required_inputs=(
                "Host",
                "ProtocolVersion",
                "NumberOfRepetitions",
                "Timeout",
                "DataBlockSize",
            ),
            outputs=(
                "Status",
                "SuccessCount",
                "FailureCount",
                "AverageResponseTime",
                "MinimumResponseTime",
                "MaximumResponseTime",
                "AverageResponseTimeDetailed",
            ),
        ),
    }
)
