"""Turns exceptions into responses without logging or echoing what the user sent."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fixfinch.errors import ApiError
from fixfinch.failures import describe_failure, is_unavailable

MAX_DETAIL_LENGTH = 500

logger = logging.getLogger(__name__)


def create_error_response(
    status_code: int, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"detail": detail[:MAX_DETAIL_LENGTH]}, status_code, headers)


class UnexpectedErrorMiddleware:
    """Keeps exceptions from reaching uvicorn, which would log their messages."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            return await self._app(scope, receive, send)

        has_responded = False

        async def send_message(message: Message) -> None:
            nonlocal has_responded
            has_responded = True
            await send(message)

        try:
            await self._app(scope, receive, send_message)
        except Exception as error:
            logger.error("Request failed: %s", describe_failure(error))
            if scope["type"] == "http" and not has_responded:
                response = (
                    create_error_response(503, "The database or the asset directory is unavailable")
                    if is_unavailable(error)
                    else create_error_response(500, "Internal server error")
                )
                await response(scope, receive, send)


def add_error_handling(app: FastAPI) -> None:
    app.add_middleware(UnexpectedErrorMiddleware)

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, str(error), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"]))
        return create_error_response(422, f"{location}: {first_error['msg']}")
