"""Structured logs: one JSON object a line, for Trellis and its libraries alike."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor

SECRET_PATTERNS = (
    # Uvicorn logs a WebSocket's URL, and a misconfigured gateway can have its token anywhere in it.
    re.compile(r'(?<="WebSocket /)(?!events")\S*?(?=(\?eid=[^\s&]*)?"\s)'),
    # An error can quote a URL. Source files are exempt, so that a traceback stays readable.
    re.compile(r'((?<=/usp/)|(?<=/invite/)|(?<=/invites/)|(?<=/transfers/))(?![\w/]+\.py")[\w-]+'),
)
# At INFO these report every job, several times a second. The metrics count jobs instead.
JOB_LOGGER_NAMES = ("celery.app.trace", "celery.beat", "celery.worker.strategy")


def redact_secret_paths(_logger: object, _method: str, entry: EventDict) -> EventDict:
    for key, value in entry.items():
        if isinstance(value, str) and "/" in value:
            for pattern in SECRET_PATTERNS:
                value = pattern.sub("[redacted]", value)
            entry[key] = value
    return entry


def configure_logging(renderer: Processor | None = None, level: int = logging.INFO) -> None:
    common_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_secret_paths,
    ]
    structlog.configure(
        processors=[*common_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=common_processors,
            processor=renderer or structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    logging.captureWarnings(True)
    for name in JOB_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
