"""The errors that the API returns. A code is stable, and determines the HTTP status."""

from enum import StrEnum
from typing import Self

from trellis.core.schemas import ApiModel


class ErrorCode(StrEnum):
    status: int

    def __new__(cls, value: str, status: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = status
        return member

    BAD_REQUEST = "bad_request", 400
    UNAUTHORIZED = "unauthorized", 401
    OWNER_ONLY = "owner_only", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    ID_CONFLICT = "id_conflict", 409
    BODY_TOO_LARGE = "body_too_large", 413
    VALIDATION_FAILED = "validation_failed", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    MAIL_FAILED = "mail_failed", 502
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    CODE_INCORRECT = "code_incorrect", 400
    CODE_EXPIRED = "code_expired", 400
    ACCOUNT_DELETION_BLOCKED = "account_deletion_blocked", 409

    ADMIN_NOT_FOUND = "admin_not_found", 404
    ADMIN_LIMIT_REACHED = "admin_limit_reached", 409
    ALREADY_ADMIN = "already_admin", 409
    ALREADY_INVITED = "already_invited", 409
    OWNER_NOT_REMOVABLE = "owner_not_removable", 409
    OWNER_CANNOT_LEAVE = "owner_cannot_leave", 409
    INVITE_WRONG_ACCOUNT = "invite_wrong_account", 403
    INVITE_NOT_FOUND = "invite_not_found", 404
    INVITE_ACCEPTED = "invite_accepted", 409
    INVITE_EXPIRED = "invite_expired", 410
    INVITE_REVOKED = "invite_revoked", 410

    GATEWAY_OFFLINE = "gateway_offline", 409
    GATEWAY_REFUSED = "gateway_refused", 502
    GATEWAY_TIMEOUT = "gateway_timeout", 504

    LOCATION_NOT_FOUND = "location_not_found", 404
    LOCATION_LIMIT_REACHED = "location_limit_reached", 409
    SETUP_STEP_SKIPPED = "setup_step_skipped", 409
    SETUP_COMPLETE = "setup_complete", 409

    EQUIPMENT_NOT_FOUND = "equipment_not_found", 404
    EQUIPMENT_CLAIMED = "equipment_claimed", 409
    EQUIPMENT_ROLE_MISMATCH = "equipment_role_mismatch", 409
    EXTENDERS_UNSUPPORTED = "extenders_unsupported", 409
    NODE_NOT_FOUND = "node_not_found", 404
    NODE_LIMIT_REACHED = "node_limit_reached", 409
    NODE_NOT_REMOVABLE = "node_not_removable", 409

    DEVICE_NOT_FOUND = "device_not_found", 404
    DEVICE_RECENTLY_ONLINE = "device_recently_online", 409
    MERGE_NOT_SUGGESTED = "merge_not_suggested", 409
    PROFILE_NOT_FOUND = "profile_not_found", 404
    PROFILE_LIMIT_REACHED = "profile_limit_reached", 409
    SCHEDULE_NOT_FOUND = "schedule_not_found", 404
    SCHEDULE_LIMIT_REACHED = "schedule_limit_reached", 409

    WIFI_CHANGE_NOT_FOUND = "wifi_change_not_found", 404
    WIFI_CHANGE_PENDING = "wifi_change_pending", 409
    SSID_IN_USE = "ssid_in_use", 409
    GUEST_NETWORK_UNSUPPORTED = "guest_network_unsupported", 409
    END_TIME_PASSED = "end_time_passed", 422

    ALERT_NOT_FOUND = "alert_not_found", 404
    ALERT_NOT_FIXABLE = "alert_not_fixable", 409

    SPEED_TEST_RUNNING = "speed_test_running", 409
    SPEED_TEST_UNSUPPORTED = "speed_test_unsupported", 409
    SPEED_TEST_CAPACITY_REACHED = "speed_test_capacity_reached", 429
    PHONE_NOT_ON_WIFI = "phone_not_on_wifi", 409

    TUNING_UNSUPPORTED = "tuning_unsupported", 409


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None
    attempts_left: int | None = None


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        attempts_left: int | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.body = ErrorBody(
            code=code, message=message, fields=fields, attempts_left=attempts_left
        )
        self.headers = headers
