"""Structured logs: one JSON object a line, for Trellis and its libraries alike."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor

# These path segments are credentials. Uvicorn logs a WebSocket's path, and a gateway's error can
# quote a URL. Source files are exempt, so that a traceback stays readable.
SECRET_PATH_PATTERN = re.compile(
    r"(/(?:usp|invites?|transfers)/+)(?![\w/]+\.py\")[^\s/?\"]+", re.IGNORECASE
)
# At INFO these report every job, several times a second. The metrics count jobs instead.
JOB_LOGGER_NAMES = ("celery.app.trace", "celery.beat", "celery.worker.strategy")


def redact_secret_paths(_logger: object, _method: str, entry: EventDict) -> EventDict:
    for key, value in entry.items():
        if isinstance(value, str) and "/" in value:
            entry[key] = SECRET_PATH_PATTERN.sub(r"\1[redacted]", value)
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
