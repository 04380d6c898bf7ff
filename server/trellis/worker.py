"""The Celery application for the worker and beat.

Jobs mostly wait for gateways, so a worker runs them on one event loop with one runtime, and each
Celery thread only waits for its job.
"""

from collections.abc import Callable
from contextlib import ExitStack
from functools import partial

from anyio.from_thread import start_blocking_portal
from celery import Celery, signals

from trellis.core.clock import Clock
from trellis.core.settings import Settings
from trellis.job_registry import JOBS
from trellis.jobs import Job, QueueName, create_celery
from trellis.runtime import open_runtime

CONCURRENT_JOB_COUNT = 50


class JobRunner:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock
        self._stack = ExitStack()

    def start(self, **_: object) -> None:
        self._portal = self._stack.enter_context(start_blocking_portal())
        self._runtime = self._stack.enter_context(
            self._portal.wrap_async_context_manager(open_runtime(self._settings, self._clock))
        )

    def stop(self, **_: object) -> None:
        self._stack.close()

    def create_task_function(self, job: Job) -> Callable[..., None]:
        def run_job(**arguments: str) -> None:
            self._portal.call(partial(job.run, self._runtime, **arguments))

        return run_job


def create_celery_app(settings: Settings, clock: Clock) -> Celery:
    runner = JobRunner(settings, clock)
    # With a receiver for this signal, Celery leaves the logging configuration as it is.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    signals.worker_init.connect(runner.start, weak=False)
    signals.worker_shutdown.connect(runner.stop, weak=False)

    celery = create_celery(settings)
    celery.conf.update(
        worker_pool="threads",
        worker_concurrency=CONCURRENT_JOB_COUNT,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        beat_scheduler="celery.beat:Scheduler",
    )
    for job in JOBS.values():
        task = celery.task(name=job.name, shared=False)(runner.create_task_function(job))
        if job.interval:
            # A periodic run that no worker took before the next one is due is dropped.
            seconds = job.interval.total_seconds()
            celery.add_periodic_task(
                seconds, task.s(), name=job.name, queue=job.queue, expires=seconds
            )
    return celery


def run_worker(settings: Settings, clock: Clock, queue: QueueName) -> None:
    # Workers share nothing, so they need none of the connections on which they find each other.
    options = ["--without-mingle", "--without-gossip", "--without-heartbeat"]
    arguments = ["--quiet", "worker", f"--queues={queue}", f"--hostname={queue}@%h", *options]
    create_celery_app(settings, clock).start(arguments)
