"""The scheduler that runs one gateway's sync steps, one at a time, while it is connected."""

import asyncio
import random
from collections.abc import Iterable
from contextlib import nullcontext, suppress

from trellis.core.cancellation import cancel_tasks
from trellis.core.dependency_errors import DEPENDENCY_ERRORS
from trellis.gateway.notifications import NotificationKind, parse_notification
from trellis.locations.models import GatewaySetting
from trellis.runtime import Runtime
from trellis.sync import steps
from trellis.sync.admission import AdmissionLimiter
from trellis.sync.context import ConnectedGateway, Step, load_context
from trellis.sync.failures import log_failure
from trellis.sync.restore_steps import find_written_settings, restore_unconfirmed_settings
from trellis.sync.tuning_watch import watch_airtime
from trellis.usp.generated.usp_msg_pb2 import Notify

MIN_RETRY_DELAY_SECONDS = 0.5
# The delay doubles up to 32 s.
MAX_RETRY_EXPONENT = 6
STOP_TIMEOUT_SECONDS = 2
MAX_HOST_NOTIFICATIONS = 4
# Restoring these drops no client, so it can be repeated at every poll. The others get one repeat.
NON_DISRUPTIVE_SETTINGS = {GatewaySetting.ACCESS, GatewaySetting.TIME_ZONE}


def draw_jitter() -> float:
    """Return a factor that spreads out the timers of gateways that connected or failed together."""
    return random.uniform(0.5, 1.5)


class GatewaySession:
    """Requests for a step coalesce: it runs once, however often it was requested meanwhile."""

    def __init__(
        self,
        runtime: Runtime,
        gateway: ConnectedGateway,
        handshake_limiter: AdmissionLimiter,
        background_limiter: AdmissionLimiter,
    ) -> None:
        self.gateway = gateway
        self._runtime = runtime
        self._handshake_limiter = handshake_limiter
        self._background_limiter = background_limiter
        self._due_steps: set[Step] = set()
        self._failure_counts: dict[Step, int] = {}
        self._retry_timers: dict[Step, asyncio.TimerHandle] = {}
        self._running_step: Step | None = None
        self._is_background = False
        self._has_work = asyncio.Event()
        self._step_lock = asyncio.Lock()

    async def __aenter__(self) -> None:
        self.request_background_steps(steps.ON_CONNECT)
        self._schedule_poll()
        self._task = asyncio.create_task(self._run_forever())
        self._airtime_task = asyncio.create_task(watch_airtime(self._runtime, self.gateway))

    async def __aexit__(self, *exception_info: object) -> None:
        # A step that ends by itself releases its lease and leaves no commit in doubt.
        with suppress(TimeoutError):
            await asyncio.wait_for(self._step_lock.acquire(), STOP_TIMEOUT_SECONDS)
        await cancel_tasks(self._task, self._airtime_task)
        for timer in (self._poll_timer, *self._retry_timers.values()):
            timer.cancel()

    def request_steps(self, requested_steps: Iterable[Step]) -> None:
        self._due_steps.update(requested_steps)
        self._has_work.set()

    def request_background_steps(self, requested_steps: Iterable[Step]) -> None:
        """Request steps that many gateways need at once, and which therefore queue."""
        self._is_background = True
        self.request_steps(requested_steps)

    def request_restore(self) -> None:
        if restore_unconfirmed_settings not in (self._running_step, *self._due_steps):
            self.request_steps(steps.ON_UNCONFIRMED)

    def handle_notify(self, notify: Notify) -> None:
        notification = parse_notification(notify)
        if notification is None:
            return
        host_notifications = self.gateway.host_notifications
        if (
            notification.kind is NotificationKind.HOST
            and len(host_notifications) < MAX_HOST_NOTIFICATIONS
        ):
            host_notifications.add(notification)
            self.request_steps(steps.ON_HOST_NOTIFY)
        else:
            self.request_steps(steps.ON_NOTIFY)

    def handle_late_write(self, paths: Iterable[str]) -> None:
        self._request_late_restore(find_written_settings(paths))

    def _request_late_restore(self, settings: set[GatewaySetting]) -> None:
        if settings:
            self.gateway.late_written_settings |= settings
            self.request_steps(steps.ON_LATE_WRITE)

    async def _run_forever(self) -> None:
        await self._complete_handshake()
        if not self.gateway.is_subscribed:
            self.request_steps(steps.ON_SUBSCRIPTIONS_REFUSED)
        while True:
            await self._has_work.wait()
            is_background, self._is_background = self._is_background, False
            async with self._background_limiter.admit() if is_background else nullcontext():
                self._has_work.clear()
                await self._run_due_steps()

    async def _complete_handshake(self) -> None:
        remaining_steps = list(steps.HANDSHAKE_STEPS)
        while True:
            async with self._handshake_limiter.admit():
                while remaining_steps and await self._run_step(remaining_steps[0]):
                    del remaining_steps[0]
            if not remaining_steps:
                return
            await asyncio.sleep(self._get_retry_delay(remaining_steps[0]))

    async def _run_due_steps(self) -> None:
        for step in steps.STEP_ORDER:
            if step not in self._due_steps or step in self._retry_timers:
                continue
            self._due_steps.remove(step)
            if not await self._run_step(step):
                self._due_steps.add(step)
                self._retry_timers[step] = asyncio.get_running_loop().call_later(
                    self._get_retry_delay(step), self._resume_step, step
                )

    async def _run_step(self, step: Step) -> bool:
        """Return whether `step` succeeded."""
        async with self._step_lock:
            self._running_step = step
            try:
                await step(await load_context(self._runtime, self.gateway))
            except Exception as error:
                endpoint_id = self.gateway.connection.endpoint_id
                log_failure("Sync step failed", error, step=step.__name__, endpoint_id=endpoint_id)
                # When the database or Redis fails, all gateways do, so their retries have to queue.
                if isinstance(error, DEPENDENCY_ERRORS):
                    self._is_background = True
                self._failure_counts[step] = self._failure_counts.get(step, 0) + 1
                return False
            finally:
                self._running_step = None
        self._failure_counts.pop(step, None)
        return True

    def _get_retry_delay(self, step: Step) -> float:
        exponent = min(self._failure_counts[step] - 1, MAX_RETRY_EXPONENT)
        return MIN_RETRY_DELAY_SECONDS * 2.0**exponent * draw_jitter()

    def _resume_step(self, step: Step) -> None:
        del self._retry_timers[step]
        self._has_work.set()

    def _schedule_poll(self) -> None:
        delay_seconds = self._runtime.settings.gateway_poll_interval_seconds * draw_jitter()
        self._poll_timer = asyncio.get_running_loop().call_later(delay_seconds, self._request_poll)

    def _request_poll(self) -> None:
        self.request_background_steps(steps.ON_POLL)
        self._recheck_unanswered_writes()
        self._schedule_poll()

    def _recheck_unanswered_writes(self) -> None:
        """A write whose answer is lost can have been applied after its restore."""
        write_log = self.gateway.connection.write_log
        overdue_settings = find_written_settings(write_log.list_overdue_paths())
        self._request_late_restore(overdue_settings & NON_DISRUPTIVE_SETTINGS)
        interval_seconds = self._runtime.settings.gateway_poll_interval_seconds
        self.handle_late_write(write_log.take_overdue_paths(interval_seconds))
