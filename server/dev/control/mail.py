from fastapi import APIRouter

from dev.control.dependencies import StandInsDependency
from trellis.core.schemas import ApiModel

router = APIRouter(tags=["mail"])


class MailResponse(ApiModel):
    to: str
    subject: str
    text: str


@router.get("/mail")
async def list_mail(stand_ins: StandInsDependency) -> list[MailResponse]:
    """Return the caught messages, newest first."""
    return [MailResponse.model_validate(mail) for mail in stand_ins.mailbox.messages]
