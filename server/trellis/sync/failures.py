import structlog

from trellis.core.dependency_errors import DEPENDENCY_ERRORS
from trellis.core.errors import ApiError
from trellis.usp.errors import GatewayError

logger = structlog.get_logger()


def log_failure(message: str, error: Exception, **fields: str) -> None:
    """Log a failure that will be retried. Only an unexpected one gets a traceback."""
    if isinstance(error, (GatewayError, ApiError, *DEPENDENCY_ERRORS)):
        logger.warning(message, error=repr(error), **fields)
    else:
        logger.error(message, exc_info=error, **fields)
