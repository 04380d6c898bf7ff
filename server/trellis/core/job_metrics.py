"""Metrics of background jobs, collected from Celery's signals."""

import time
from typing import Any

from celery import Task, signals
from prometheus_client import Counter, Histogram

JOB_DELAY = Histogram(
    "trellis_job_delay_seconds",
    "Time from enqueuing a job to its start.",
    ["job_name"],
    buckets=(0.01, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60, 300),
)
JOB_RESULTS = Counter(
    "trellis_jobs",
    "Jobs by result: success, failure, or expired before a worker took them.",
    ["job_name", "result"],
)


def connect_job_metrics() -> None:
    signals.before_task_publish.connect(_add_enqueue_time)
    signals.task_prerun.connect(_record_delay)
    signals.task_postrun.connect(_count_result)
    signals.task_revoked.connect(_count_expiry)


def _add_enqueue_time(headers: dict[str, object], **_: object) -> None:
    headers["enqueued_at"] = time.time()


def _record_delay(sender: "Task[Any, Any]", **_: object) -> None:
    JOB_DELAY.labels(sender.name).observe(time.time() - sender.request.get("enqueued_at"))


def _count_result(sender: "Task[Any, Any]", state: str | None, **_: object) -> None:
    JOB_RESULTS.labels(sender.name, "success" if state == "SUCCESS" else "failure").inc()


def _count_expiry(sender: "Task[Any, Any]", **_: object) -> None:
    JOB_RESULTS.labels(sender.name, "expired").inc()
