"""Structured logs: one JSON object a line, for Trellis and its libraries alike."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor

# These path segments are credentials, and uvicorn logs request paths.
SECRET_PATH_PATTERN = re.compile(r"(/(?:usp|invites?|transfers)/)[^\s/?\"]+")


def redact_secret_paths(_logger: object, _method: str, entry: EventDict) -> EventDict:
    entry["event"] = SECRET_PATH_PATTERN.sub(r"\1[redacted]", str(entry["event"]))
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
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=common_processors,
            processor=renderer or structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
