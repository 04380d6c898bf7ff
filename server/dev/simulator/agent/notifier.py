"""Subscriptions: detection of changes, and delivery of Notify messages with retries."""

import re
import time
from contextlib import suppress
from itertools import count
from uuid import uuid4

from dev.simulator.agent.connection import Connection, wait_for_retry
from dev.simulator.agent.tasks import TaskSet
from dev.simulator.data_model.paths import SEARCH_PATTERN, read_values, resolve_path
from dev.simulator.data_model.schema import Table
from dev.simulator.device import Device
from dev.simulator.errors import UspError
from dev.simulator.settings import Subscription, split_list
from trellis.usp.generated.usp_msg_pb2 import Body, Header, Msg, Notify, Request

POLLED_TYPES = ("ValueChange", "ObjectCreation", "ObjectDeletion")
ROW_SELECTOR = re.compile(rf"\*|{SEARCH_PATTERN}")


class Notifier:
    def __init__(self, device: Device, connection: Connection, tasks: TaskSet) -> None:
        self._device = device
        self._connection = connection
        self._tasks = tasks
        # What each reference matched when it was last read, by subscription number and reference:
        # values by parameter path, or empty strings by row path.
        self._snapshots: dict[tuple[int, str], dict[str, str]] = {}
        self._unacknowledged: dict[str, Msg] = {}

    def publish(self, notification_type: str, path: str, notification: Notify) -> None:
        """Send `notification` once for each subscription that covers the event or command."""
        for subscription in self._device.settings.subscriptions.values():
            is_candidate = (
                subscription.is_enabled and subscription.notification_type == notification_type
            )
            if is_candidate and any(
                _covers_path(item, path) for item in split_list(subscription.references)
            ):
                self._send_to_subscription(subscription, notification)

    def detect_changes(self, scopes: set[str]) -> None:
        """Compare the references that overlap one of the object paths in `scopes`."""
        snapshots = {}
        for number, subscription in self._device.settings.subscriptions.items():
            if not subscription.is_enabled or subscription.notification_type not in POLLED_TYPES:
                continue
            for reference in split_list(subscription.references):
                previous = current = self._snapshots.get((number, reference))
                if current is None or _overlaps_scope(reference, scopes):
                    current = self._read_snapshot(subscription, reference)
                    if previous is not None and previous != current:
                        self._report_differences(subscription, previous, current)
                snapshots[number, reference] = current
        self._snapshots = snapshots

    def send(self, notification: Notify, expiration_seconds: int = 0) -> None:
        message = Msg(
            header=Header(msg_id=uuid4().hex, msg_type=Header.NOTIFY),
            body=Body(request=Request(notify=notification)),
        )
        self._connection.send(message)
        if self._device.behavior.duplicates_notifications:
            self._connection.send(message)
        if notification.send_resp:
            self._unacknowledged[message.header.msg_id] = message
            self._tasks.start(self._retry(message, expiration_seconds))

    def acknowledge(self, message_id: str) -> None:
        self._unacknowledged.pop(message_id, None)

    def resend_unacknowledged(self) -> None:
        for message in self._unacknowledged.values():
            self._connection.send(message)

    async def _retry(self, message: Msg, expiration_seconds: int) -> None:
        start_time = time.monotonic()
        for attempt in count(1):
            await wait_for_retry(self._device, attempt)
            if 0 < expiration_seconds < time.monotonic() - start_time:
                self.acknowledge(message.header.msg_id)
            if message.header.msg_id not in self._unacknowledged:
                return
            self._connection.send(message)

    def _send_to_subscription(self, subscription: Subscription, notification: Notify) -> None:
        notification.subscription_id = subscription.subscription_id
        notification.send_resp = subscription.is_retried
        self.send(notification, subscription.expiration_seconds)

    def _read_snapshot(self, subscription: Subscription, reference: str) -> dict[str, str]:
        # A subscription to an unsupported path is accepted and never fires.
        with suppress(UspError):
            if subscription.notification_type == "ValueChange":
                return read_values(self._device, reference)
            return dict.fromkeys(
                resolve_path(self._device, reference).list_instances(self._device), ""
            )
        return {}

    def _report_differences(
        self, subscription: Subscription, previous: dict[str, str], current: dict[str, str]
    ) -> None:
        if subscription.notification_type == "ObjectCreation":
            notifications = [
                self._describe_creation(path) for path in current if path not in previous
            ]
        elif subscription.notification_type == "ObjectDeletion":
            notifications = [
                Notify(obj_deletion=Notify.ObjectDeletion(obj_path=path))
                for path in previous
                if path not in current
            ]
        else:
            notifications = [
                Notify(value_change=Notify.ValueChange(param_path=path, param_value=value))
                for path, value in current.items()
                if previous.get(path, value) != value
            ]
        for notification in notifications:
            self._send_to_subscription(subscription, notification)

    def _describe_creation(self, path: str) -> Notify:
        resolution = resolve_path(self._device, path)
        table, row = resolution.object_type, resolution.sources[path]
        unique_keys = table.read_unique_keys(self._device, row) if isinstance(table, Table) else {}
        return Notify(obj_creation=Notify.ObjectCreation(obj_path=path, unique_keys=unique_keys))


def _covers_path(reference: str, path: str) -> bool:
    """A search in `reference` covers every row, like a wildcard."""
    pattern = r"\d+".join(map(re.escape, ROW_SELECTOR.split(reference)))
    return re.fullmatch(f"{pattern}.*" if reference.endswith(".") else pattern, path) is not None


def _overlaps_scope(reference: str, scopes: set[str]) -> bool:
    prefix = ROW_SELECTOR.split(reference)[0]
    return any(prefix.startswith(scope) or scope.startswith(prefix) for scope in scopes)
