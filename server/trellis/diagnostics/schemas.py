"""No field takes free text, so a report has no room for a name, an address or an id."""

from fastapi import UploadFile
from pydantic import Field

from trellis.core.schemas import ApiModel
from trellis.diagnostics.models import ReportKind

VERSION_PATTERN = r"^[0-9]{1,4}(\.[0-9]{1,4}){0,2}$"


class DiagnosticUpload(ApiModel):
    kind: ReportKind
    app_version: str = Field(pattern=VERSION_PATTERN)
    os_name: str = Field(pattern=r"^[a-z]{1,10}$")
    os_version: str = Field(pattern=VERSION_PATTERN)
    error_type: str = Field(
        pattern=r"^[A-Za-z_]{1,60}$", description="An exception's class, or an error code."
    )
    route: str | None = Field(
        default=None,
        max_length=200,
        pattern=r"^[A-Z]{3,6} (/(:id|[a-z]+(-[a-z]+)*))+$",
        description="The method and path of a failed call, with `:id` for each parameter.",
    )
    status: int | None = Field(default=None, ge=100, le=599)
    stack: UploadFile | None = Field(
        default=None, description="One `function:line:column` a line. Other lines are dropped."
    )
