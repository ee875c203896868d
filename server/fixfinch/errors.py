"""Expected failures, each with the HTTP status that reports it."""

from datetime import timedelta
from math import ceil


class ApiError(Exception):
    status_code: int
    headers: dict[str, str] | None = None


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, detail: str = "The token is missing, invalid, expired or revoked") -> None:
        super().__init__(detail)
        self.headers = {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    status_code = 404


class TooLargeError(ApiError):
    status_code = 413


class InvalidRequestError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after: timedelta) -> None:
        super().__init__("Too many sign-in codes were requested")
        self.headers = {"Retry-After": str(ceil(retry_after.total_seconds()))}


class MailRejectedError(ApiError):
    status_code = 503
