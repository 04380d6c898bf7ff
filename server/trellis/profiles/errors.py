from uuid import UUID

from trellis.core.errors import ApiError, ErrorCode


class ProfileNotFoundError(ApiError):
    def __init__(self, profile_id: UUID) -> None:
        super().__init__(ErrorCode.PROFILE_NOT_FOUND, f"The location has no profile {profile_id}")
