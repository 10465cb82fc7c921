"""JSON logs without personal data."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, WrappedLogger


def format_exception(exc_info: ExcInfo) -> str:
    """Omit the exception's message: database and gateway errors quote the values they refused."""
    error_type, _, error_traceback = exc_info
    return "".join([*traceback.format_tb(error_traceback), error_type.__qualname__])


def add_logger_name(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    return {**event, "logger": event["_record"].name}


def configure_logging(
    level: int = logging.INFO, *, include_exception_messages: bool = False
) -> None:
    processors: list[structlog.typing.Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info
        if include_exception_messages
        else structlog.processors.ExceptionRenderer(format_exception),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    library_handler = logging.StreamHandler()
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[add_logger_name],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors],
        )
    )
    # Below WARNING, libraries log URLs and job arguments.
    logging.basicConfig(level=logging.WARNING, handlers=[library_handler], force=True)
