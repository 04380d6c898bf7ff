"""Writes the activity log. Record an action inside the transaction that stores its change."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from trellis.activity.models import ActivityAction, ActivityEntry
from trellis.core.clock import Clock


class Transaction(Protocol):
    """A session, or an `AccessState`, which is stored only once the gateway has confirmed."""

    def add(self, entry: ActivityEntry, /) -> None: ...


@dataclass(frozen=True)
class ActivityRecorder:
    """Records what one user does at one location. Never pass a password or a person's name."""

    location_id: UUID
    actor_id: UUID | None
    clock: Clock

    def record(
        self,
        transaction: Transaction,
        action: ActivityAction,
        subject: str | None = None,
        detail: str | int | None = None,
        *,
        user_id: UUID | None = None,
        invite_id: UUID | None = None,
    ) -> None:
        transaction.add(
            ActivityEntry(
                location_id=self.location_id,
                created_at=self.clock.now(),
                actor_id=self.actor_id,
                action=action,
                subject=subject,
                detail=None if detail is None else str(detail),
                subject_user_id=user_id,
                subject_invite_id=invite_id,
            )
        )

    def record_rename(
        self, transaction: Transaction, action: ActivityAction, old_name: str, new_name: str
    ) -> None:
        if new_name != old_name:
            self.record(transaction, action, old_name, new_name)
