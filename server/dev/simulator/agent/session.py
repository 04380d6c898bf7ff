"""The running Agent, from one boot to the next power cut or restart."""

import asyncio
from collections.abc import Callable

from dev.simulator.agent.connection import Connection
from dev.simulator.agent.dispatcher import SUPPORTED_VERSIONS, Dispatcher
from dev.simulator.agent.faults import RequestMonitor
from dev.simulator.agent.notifier import Notifier
from dev.simulator.agent.tasks import TaskSet
from dev.simulator.data_model.system import PRODUCT_CLASS, get_manufacturer_oui
from dev.simulator.device import Device
from dev.simulator.home import Home
from trellis.usp.generated.usp_msg_pb2 import Notify

WIFI_SCOPE = "Device.WiFi."


class AgentSession:
    """Implements DeviceListener. `restart` receives whether to reset to factory settings."""

    def __init__(
        self,
        device: Device,
        connection: Connection,
        monitor: RequestMonitor,
        tasks: TaskSet,
        restart: Callable[[bool], None],
    ) -> None:
        self._device = device
        self._connection = connection
        self._tasks = tasks
        self._restart = restart
        self._notifier = Notifier(device, connection, tasks)
        self._dispatcher = Dispatcher(device, connection, self._notifier, monitor, tasks)
        self._changed_scopes: set[str] = set()
        # Cleared once the boot has been announced.
        self._boot_cause: str | None = None

    def start(self, boot_cause: str) -> None:
        self._boot_cause = boot_cause
        self._notifier.detect_changes(set())
        self._tasks.start(self._boot())

    def report_change(self, scope: str) -> None:
        if not self._changed_scopes:
            self._tasks.start(self._detect_changes())
        # Device.WiFi and its DataElements present the same radios and networks.
        self._changed_scopes.add(WIFI_SCOPE if scope.startswith(WIFI_SCOPE) else scope)

    def report_event(self, object_path: str, name: str, arguments: dict[str, str]) -> None:
        event = Notify.Event(obj_path=object_path, event_name=name, params=arguments)
        self._notifier.publish("Event", object_path + name, Notify(event=event))

    def request_restart(self, *, is_factory_reset: bool) -> None:
        self._tasks.start(self._restart_after_response(is_factory_reset))

    async def _boot(self) -> None:
        await asyncio.sleep(self._device.config.boot_seconds)
        await self._connection.run(self._handle_open, self._dispatcher.receive_message)

    async def _detect_changes(self) -> None:
        """Runs as a task, so that all changes of one event loop iteration cost one comparison."""
        if WIFI_SCOPE in self._changed_scopes:
            Home(self._device).disconnect_guests_without_network()
        scopes, self._changed_scopes = self._changed_scopes, set()
        self._notifier.detect_changes(scopes)

    async def _restart_after_response(self, is_factory_reset: bool) -> None:
        await self._connection.close()
        self._restart(is_factory_reset)

    def _handle_open(self) -> None:
        self._notifier.resend_unacknowledged()
        if self._boot_cause:
            arguments = {
                "CommandKey": "",
                "Cause": self._boot_cause,
                "FirmwareUpdated": "false",
                "ParameterMap": "{}",
            }
            self.report_event("Device.", "Boot!", arguments)
            self._boot_cause = None
        if not self._device.settings.is_onboarded:
            self._device.settings.is_onboarded = True
            request = Notify.OnBoardRequest(
                oui=get_manufacturer_oui(self._device),
                product_class=PRODUCT_CLASS,
                serial_number=self._device.config.serial,
                agent_supported_protocol_versions=SUPPORTED_VERSIONS,
            )
            self._notifier.send(Notify(send_resp=True, on_board_req=request))
