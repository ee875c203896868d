"""Route classes and the dependencies that endpoints share."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, HTTPException, Request, Response
from fastapi.requests import HTTPConnection
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from fastapi.security.base import SecurityBase
from pydantic_core import from_json

from fixfinch.api.schemas import describe_errors
from fixfinch.auth.sessions import Session, authenticate_token
from fixfinch.context import Context
from fixfinch.errors import UnauthorizedError

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]

MAX_JSON_BYTES = 8 * 1024 * 1024

bearer_scheme = HTTPBearer(auto_error=False)


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


class SessionScheme(SecurityBase):
    """Declares the bearer scheme in OpenAPI, and returns the session that the route verified."""

    model = bearer_scheme.model
    scheme_name = bearer_scheme.scheme_name

    async def __call__(self, request: Request) -> Session:
        session: Session = request.state.session
        return session


AppContext = Annotated[Context, Depends(get_context)]
CurrentSession = Annotated[Session, Depends(SessionScheme())]


class StrictJsonRequest(Request):
    async def json(self) -> Any:
        """Unlike `json.loads`, rejects lone surrogates, NaN and deep nesting."""
        try:
            return from_json(await self.body(), allow_inf_nan=False)
        except ValueError as error:
            raise HTTPException(422, f"body: invalid JSON: {error}") from None


class PublicRoute(APIRoute):
    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_strict_request(request: Request) -> Response:
            response = await handle_request(StrictJsonRequest(request.scope, request.receive))
            # A phone's HTTP cache would keep records and tokens on disk after a sign-out.
            response.headers["Cache-Control"] = "no-store"
            return response

        return handle_strict_request


class AuthenticatedRoute(PublicRoute):
    """Checks the token before the body is read. A dependency would run only afterwards."""

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            credentials = await bearer_scheme(request)
            if credentials is None:
                raise UnauthorizedError
            context = await get_context(request)
            request.state.session = await authenticate_token(context, credentials.credentials)
            return await handle_request(request)

        return handle_authenticated_request


def create_authenticated_router() -> APIRouter:
    return APIRouter(
        route_class=AuthenticatedRoute,
        max_body_size=MAX_JSON_BYTES,
        responses=describe_errors(401),
    )
