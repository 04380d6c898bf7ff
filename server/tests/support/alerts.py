"""Moves a home through time, and runs what the server's timers would."""

from datetime import timedelta

from tests.support.sync import run_step, wait_for_sync
from tests.sync.rows import reconnect_gateway
from trellis.alerts.tasks import send_alert_mails
from trellis.sync.state_steps import refresh_state
from trellis.sync.tasks import evaluate_alert_rules


class AlertDriver:
    def __init__(self, home, server, clock):
        self.home = home
        self._runtime = server.runtime
        self._sync = server.app.state.sync
        self._clock = clock

    async def list_alerts(self, status="open"):
        return (await self.home.send("GET", f"/alerts?status={status}"))["items"]

    async def list_rules(self, status="open"):
        return [alert["rule"] for alert in await self.list_alerts(status)]

    async def get_detail(self):
        [alert] = await self.list_alerts()
        return await self.home.send("GET", f"/alerts/{alert['id']}")

    async def mark_resolved(self):
        [alert] = await self.list_alerts()
        return await self.home.send("POST", f"/alerts/{alert['id']}/resolve")

    async def advance(self, **duration):
        await wait_for_sync()
        self._clock.advance(timedelta(**duration))
        await self._sync.run_sweep()
        await evaluate_alert_rules.run(self._runtime)
        await send_alert_mails.run(self._runtime)

    async def run_step(self, step):
        await run_step(self.home.gateway, step)

    async def poll(self):
        await self.run_step(refresh_state)
        await self.advance()

    async def enable_setting(self, setting):
        self.home.gateway.enable_insecure_setting(setting)
        await self.home.send("POST", "/alerts/security-check")

    async def power_off(self):
        self.home.gateway.power_off()
        await wait_for_sync()

    async def power_on(self):
        await reconnect_gateway(self._runtime, self.home.gateway, self.home.gateway.power_on)
        await self.poll()

    async def flap(self, count, interval_seconds=30):
        gateway = self.home.gateway
        for _ in range(count):
            await reconnect_gateway(self._runtime, gateway, gateway.drop_connection)
            await self.advance()
            await self.advance(seconds=interval_seconds)
