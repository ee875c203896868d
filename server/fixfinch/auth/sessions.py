"""Sessions. A token is a JWT that names a row, so deleting the row revokes it."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from fixfinch.auth.repository import AccountRepository
from fixfinch.context import Context
from fixfinch.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=365)


@dataclass(frozen=True)
class Session:
    id: UUID
    account_id: UUID


async def create_session(context: Context, email: str) -> tuple[Session, str]:
    """Returns a session and its token. Creates the account on its first sign-in."""
    expires_at = context.get_current_time() + SESSION_LIFETIME
    async with context.database.begin() as connection:
        repository = AccountRepository(connection)
        account_id = await repository.upsert_account(email)
        session_id = await repository.insert_session(account_id, expires_at)
    token = jwt.encode({"jti": str(session_id), "exp": expires_at}, context.token_key)
    return Session(session_id, account_id), token


@lru_cache(maxsize=4096)
def decode_session_id(token: str, key: jwt.Key) -> UUID:
    """Caching is safe: the session's row decides expiry and revocation on every request."""
    try:
        return UUID(jwt.decode(token, key, options={"require": ["jti", "exp"]})["jti"])
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None


async def authenticate_token(context: Context, token: str) -> Session:
    session_id = decode_session_id(token, context.token_key)
    async with context.database.connect() as connection:
        account_id = await AccountRepository(connection).find_session_account(
            session_id, context.get_current_time()
        )
    if account_id is None:
        raise UnauthorizedError
    return Session(session_id, account_id)


async def revoke_session(context: Context, session: Session) -> None:
    async with context.database.connect() as connection:
        await AccountRepository(connection).delete_session(session.id)


async def delete_expired_sessions(context: Context) -> None:
    async with context.database.connect() as connection:
        await AccountRepository(connection).delete_sessions(context.get_current_time())
