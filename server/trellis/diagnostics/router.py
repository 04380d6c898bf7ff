from typing import Annotated

from fastapi import APIRouter, File, status

from trellis.core.client_address import ClientNetwork
from trellis.diagnostics import service
from trellis.diagnostics.schemas import DiagnosticUpload
from trellis.runtime import RuntimeDependency

UPLOAD_PATH = "/diagnostics"
MAX_UPLOAD_BYTES = 256 * 1024

router = APIRouter(tags=["diagnostics"])


@router.post(UPLOAD_PATH, status_code=status.HTTP_204_NO_CONTENT)
async def upload_diagnostics(
    upload: Annotated[DiagnosticUpload, File()],
    client_network: ClientNetwork,
    runtime: RuntimeDependency,
) -> None:
    """Store an error report. It takes no token, and the caller's address is not stored."""
    await service.store_report(runtime, upload, client_network)
