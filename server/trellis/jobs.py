"""Background jobs: async functions that Celery's workers run. Every job is idempotent."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal, Protocol

from celery import Celery

from trellis.core.job_metrics import connect_job_metrics
from trellis.core.settings import Settings

QueueName = Literal["default", "slow"]
"""Jobs that wait long for a gateway use "slow", so that they never delay a pause boundary."""

JobFunction = Callable[..., Awaitable[None]]


@dataclass(frozen=True)
class Job:
    name: str
    run: JobFunction
    queue: QueueName
    interval: timedelta | None


JOBS: dict[str, Job] = {}


def define_job(
    *, queue: QueueName = "default", interval: timedelta | None = None
) -> Callable[[JobFunction], Job]:
    """Register `function(runtime, **arguments)`. With `interval`, beat also enqueues it."""

    def register_job(function: JobFunction) -> Job:
        job = Job(function.__name__, function, queue, interval)
        JOBS[job.name] = job
        return job

    return register_job


class JobQueue(Protocol):
    async def enqueue(self, job_name: str, **arguments: str) -> None:
        """Request one run of the job. Call it after the commit."""


def create_celery(settings: Settings) -> Celery:
    connect_job_metrics()
    celery = Celery("trellis", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:celery:",
            "socket_connect_timeout": 2,
            "socket_timeout": 2,
            # A worker replaces a broker connection that has been silent for about this long.
            "health_check_interval": 5,
            # Sweeps make up for lost jobs. With the emulation, kombu 5.7 ends a worker that loses
            # its connection between receiving a job and acknowledging it.
            "ack_emulation": False,
        },
        task_default_queue="default",
        task_ignore_result=True,
        task_publish_retry=False,
    )
    return celery


class CeleryJobQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    async def enqueue(self, job_name: str, **arguments: str) -> None:
        await asyncio.to_thread(
            self._celery.send_task, job_name, kwargs=arguments, queue=JOBS[job_name].queue
        )
