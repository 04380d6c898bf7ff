from typing import Annotated

from fastapi import APIRouter, File, status

from trellis.core.client_address import ClientAddress
from trellis.diagnostics import service
from trellis.diagnostics.schemas import DiagnosticUpload
from trellis.runtime import RuntimeDependency

MAX_UPLOAD_BYTES = 256 * 1024

router = APIRouter(tags=["diagnostics"])


@router.post("/diagnostics", status_code=status.HTTP_204_NO_CONTENT, max_body_size=MAX_UPLOAD_BYTES)
async def upload_diagnostics(
    upload: Annotated[DiagnosticUpload, File()],
    client_address: ClientAddress,
    runtime: RuntimeDependency,
) -> None:
    """Store an error report. It takes no token, and the caller's address is not stored."""
    await service.store_report(runtime, upload, client_address)
