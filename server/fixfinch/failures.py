"""Classifies unexpected exceptions and describes them for the log."""

import errno
import traceback

import asyncpg
import sqlalchemy.exc

# SQLSTATE classes: connection exception, insufficient resources, operator intervention.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57")


def get_sqlstate(error: BaseException) -> str:
    cause = error.orig if isinstance(error, sqlalchemy.exc.DBAPIError) else error
    return getattr(cause, "sqlstate", None) or ""


def is_unavailable(error: BaseException) -> bool:
    """Tells an outage of PostgreSQL or the disk, which a retry can outlast, from a bug."""
    return (
        isinstance(error, OSError | sqlalchemy.exc.TimeoutError | asyncpg.InterfaceError)
        or (isinstance(error, sqlalchemy.exc.DBAPIError) and error.connection_invalidated)
        or get_sqlstate(error).startswith(UNAVAILABLE_SQLSTATE_CLASSES)
    )


def describe_failure(error: BaseException) -> str:
    """Omits the exception's message: those of PostgreSQL and Pydantic quote the failing value."""
    if isinstance(error, BaseExceptionGroup):
        return "\n".join(map(describe_failure, error.exceptions))
    error_code = errno.errorcode.get(getattr(error, "errno", 0)) or get_sqlstate(error)
    summary = f"{type(error).__name__} {error_code}".strip()
    if is_unavailable(error):
        return summary
    return f"{summary}\n{''.join(traceback.format_tb(error.__traceback__))}"
