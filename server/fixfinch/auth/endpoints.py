"""Sign-in, sign-out and account deletion."""

from typing import Annotated

from fastapi import APIRouter, Header, Request

from fixfinch.api.routing import (
    AppContext,
    CurrentSession,
    PublicRoute,
    create_authenticated_router,
)
from fixfinch.api.schemas import describe_errors
from fixfinch.auth.accounts import erase_account
from fixfinch.auth.codes import redeem_code, send_code
from fixfinch.auth.schemas import CodeRequest, SignInResponse, VerifyRequest
from fixfinch.auth.sessions import create_session, revoke_session

MAX_SIGN_IN_BYTES = 4096

public_router = APIRouter(
    route_class=PublicRoute, max_body_size=MAX_SIGN_IN_BYTES, responses=describe_errors(413, 422)
)
router = create_authenticated_router()


@public_router.post("/auth/code", status_code=204, responses=describe_errors(429))
async def request_code(
    body: CodeRequest,
    request: Request,
    context: AppContext,
    accept_language: Annotated[str, Header()] = "",
) -> None:
    """Mails a sign-in code. A 429 carries `Retry-After` in seconds."""
    client_host = request.client.host if request.client else ""
    await send_code(context, body.email, client_host, accept_language)


@public_router.post("/auth/verify", responses=describe_errors(401))
async def verify_code(body: VerifyRequest, context: AppContext) -> SignInResponse:
    await redeem_code(context, body.email, body.code)
    session, token = await create_session(context, body.email)
    return SignInResponse.model_validate(
        {"token": token, "accountId": str(session.account_id), "epoch": context.settings.sync_epoch}
    )


@router.delete("/auth/session", status_code=204)
async def delete_session(session: CurrentSession, context: AppContext) -> None:
    await revoke_session(context, session)


@router.delete("/account", status_code=204)
async def delete_account(session: CurrentSession, context: AppContext) -> None:
    """Removes the account with its records, assets and sessions."""
    await erase_account(context, session.account_id)
