"""The entities that decide a location's access policy."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, any_, bindparam, inspect, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from trellis.activity.models import ActivityEntry
from trellis.devices.errors import DeviceNotFoundError
from trellis.devices.models import Device
from trellis.locations.models import Location
from trellis.pauses.policy import find_next_boundary
from trellis.pauses.subjects import (
    HAS_PAUSE_RULES,
    PauseEvaluator,
    ProfileSummary,
    build_profile_rules,
)
from trellis.profiles.errors import ProfileNotFoundError
from trellis.profiles.models import Profile

DEVICES_QUERY = select(Device).where(
    Device.location_id == bindparam("location_id"),
    or_(HAS_PAUSE_RULES, Device.id == any_(bindparam("device_ids", type_=ARRAY(Uuid)))),
)
PROFILES_QUERY = (
    select(Profile)
    .where(Profile.location_id == bindparam("location_id"))
    .options(joinedload(Profile.schedules))
    .order_by(Profile.created_at, Profile.id)
)


@dataclass
class AccessState:
    """Detached entities, to be changed in memory. `store` writes the changes."""

    location: Location
    now: datetime
    # The devices that have any pause rule, and those that the caller asked for.
    devices: dict[UUID, Device]
    profiles: dict[UUID, Profile]
    deleted: list[Device | Profile] = field(default_factory=list)
    # Other writes that belong to the same commit. They run before the deletions.
    statements: list[Executable] = field(default_factory=list)
    activity_entries: list[ActivityEntry] = field(default_factory=list)

    def add(self, entry: ActivityEntry) -> None:
        self.activity_entries.append(entry)

    def get_device(self, device_id: UUID) -> Device:
        if device_id not in self.devices:
            raise DeviceNotFoundError(device_id)
        return self.devices[device_id]

    def get_profile(self, profile_id: UUID) -> Profile:
        if profile_id not in self.profiles:
            raise ProfileNotFoundError(profile_id)
        return self.profiles[profile_id]

    def get_profile_devices(self, profile_id: UUID) -> list[Device]:
        return [device for device in self.devices.values() if device.profile_id == profile_id]

    def get_subjects(self) -> list[Device | Profile]:
        return [*self.devices.values(), *self.profiles.values()]

    def delete_device(self, device_id: UUID) -> None:
        self.deleted.append(self.get_device(device_id))
        del self.devices[device_id]

    def delete_profile(self, profile_id: UUID) -> None:
        self.deleted.append(self.get_profile(profile_id))
        del self.profiles[profile_id]

    def create_evaluator(self) -> PauseEvaluator:
        summaries = {
            profile.id: ProfileSummary(
                profile.name, build_profile_rules(profile, profile.schedules)
            )
            for profile in self.profiles.values()
        }
        return PauseEvaluator(summaries, self.location.time_zone, self.now)

    def clear_ended_pauses(self) -> None:
        for subject in self.get_subjects():
            if subject.paused_until and subject.paused_until <= self.now:
                subject.paused, subject.paused_until = False, None
            if subject.allowed_until and subject.allowed_until <= self.now:
                subject.allowed_until = None

    def find_next_boundary(self) -> datetime | None:
        evaluator = self.create_evaluator()
        all_rules = {evaluator.get_rules(device) for device in self.devices.values()}
        all_rules.update(profile.rules for profile in evaluator.profiles.values())
        return find_next_boundary(all_rules, evaluator.time_zone, self.now)

    async def store(self, session: AsyncSession) -> None:
        # A new profile has to exist before a device refers to it.
        session.add_all(self.profiles.values())
        await session.flush()
        session.add_all(device for device in self.devices.values() if inspect(device).modified)
        session.add_all(self.activity_entries)
        await session.flush()
        for statement in self.statements:
            await session.execute(statement)
        for entity in self.deleted:
            await session.delete(entity)


async def load_access_state(
    session: AsyncSession, location: Location, now: datetime, device_ids: Collection[UUID] = ()
) -> AccessState:
    parameters = {"location_id": location.id, "device_ids": list(device_ids)}
    devices = await session.scalars(DEVICES_QUERY, parameters)
    profiles = (await session.scalars(PROFILES_QUERY, parameters)).unique()
    return AccessState(
        location=location,
        now=now,
        devices={device.id: device for device in devices},
        profiles={profile.id: profile for profile in profiles},
    )
