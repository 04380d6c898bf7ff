from datetime import timedelta

from sqlalchemy import exists

from trellis.alerts.disconnections import DISCONNECTION_RETENTION
from trellis.alerts.mail import send_due_mails
from trellis.alerts.models import Alert, AlertCondition, Disconnection, LinkSample
from trellis.core.retention import delete_in_batches
from trellis.devices.history_models import SIGNAL_RETENTION
from trellis.jobs import define_job
from trellis.runtime import Runtime

ALERT_RETENTION = timedelta(days=366)


@define_job(queue="slow", interval=timedelta(seconds=5))
async def send_alert_mails(runtime: Runtime) -> None:
    await send_due_mails(runtime)


@define_job(queue="slow", interval=timedelta(hours=1))
async def delete_expired_alerts(runtime: Runtime) -> None:
    database, now = runtime.database, runtime.clock.now()
    # Deleting an alert that was marked resolved while its cause lasts would open it again.
    has_condition = exists().where(AlertCondition.alert_id == Alert.id)
    await delete_in_batches(
        database, Alert, (Alert.resolved_at < now - ALERT_RETENTION) & ~has_condition
    )
    await delete_in_batches(
        database, Disconnection, Disconnection.started_at < now - DISCONNECTION_RETENTION
    )
    await delete_in_batches(database, LinkSample, LinkSample.sampled_at < now - SIGNAL_RETENTION)
