"""Runs jobs on the test's event loop in place of Celery."""

import asyncio
import contextvars
import json
from contextlib import nullcontext

import pytest

from tests.support.sync import suspend_sync
from trellis.job_registry import JOBS


class InProcessJobQueue:
    def __init__(self, runtime):
        self.enqueued = []
        # While it is set, jobs are recorded and never run, as if the worker had died.
        self.is_paused = False
        self._runtime = runtime
        self._tasks = []

    async def enqueue(self, job_name, **arguments):
        job = JOBS[job_name]
        # Celery passes arguments as JSON.
        arguments = json.loads(json.dumps(arguments))
        self.enqueued.append((job_name, arguments))
        if not self.is_paused:
            # A new context keeps the job's statements out of the enqueuing request's count.
            task = asyncio.create_task(self.run(job, **arguments), context=contextvars.Context())
            self._tasks.append(task)

    async def run(self, job, **arguments):
        # A periodic job leaves the rows that sync has locked to its next run. A test has only one.
        async with suspend_sync() if job.interval else nullcontext():
            await job.run(self._runtime, **arguments)

    async def run_periodic(self):
        """Run each periodic job once, and the jobs that those enqueue."""
        for job in JOBS.values():
            if job.interval:
                await self.run(job)
        await self.wait_until_idle()

    async def wait_until_idle(self):
        while self._tasks:
            await self._tasks.pop(0)

    async def cancel_all(self):
        self.is_paused = True
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    def raise_first_error(self):
        for task in self._tasks:
            if not task.cancelled():
                task.result()


@pytest.fixture
def jobs(server):
    return server.runtime.jobs
