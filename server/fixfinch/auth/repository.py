"""Queries on accounts, sessions and sign-in codes."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, bindparam, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from fixfinch.auth.tables import accounts, sessions, sign_in_codes

# Built once, because it runs for every request.
SELECT_SESSION_ACCOUNT = select(sessions.c.account_id).where(
    sessions.c.id == bindparam("session_id"), sessions.c.expires_at > bindparam("current_time")
)


class StoredCode(NamedTuple):
    id: int
    code_hash: bytes
    remaining_attempt_count: int


class CodeRepository:
    def __init__(self, connection: AsyncConnection) -> None:
        self._connection = connection

    async def lock_requests_by_email(self, email_hash: bytes) -> Sequence[datetime]:
        return await self._lock_requests(sign_in_codes.c.email_hash, email_hash)

    async def lock_requests_by_ip(self, ip_hash: bytes) -> Sequence[datetime]:
        return await self._lock_requests(sign_in_codes.c.ip_hash, ip_hash)

    async def _lock_requests(
        self, column: ColumnElement[bytes], value: bytes
    ) -> Sequence[datetime]:
        """Returns the request times, newest first, and blocks other requests until commit."""
        lock_key = literal(int.from_bytes(value[:8], signed=True), BigInteger)
        await self._connection.execute(select(func.pg_advisory_xact_lock(lock_key)))
        created_at = sign_in_codes.c.created_at
        statement = select(created_at).where(column == value).order_by(created_at.desc())
        return (await self._connection.scalars(statement)).all()

    async def insert_request(self, email_hash: bytes, ip_hash: bytes, created_at: datetime) -> int:
        statement = insert(sign_in_codes).values(
            email_hash=email_hash, ip_hash=ip_hash, remaining_attempt_count=0, created_at=created_at
        )
        result = await self._connection.execute(statement.returning(sign_in_codes.c.id))
        return int(result.scalar_one())

    async def update_code(self, code_id: int, **values: object) -> None:
        await self._connection.execute(
            update(sign_in_codes).where(sign_in_codes.c.id == code_id).values(values)
        )

    async def lock_latest_code(
        self, email_hash: bytes, created_after: datetime
    ) -> StoredCode | None:
        columns = sign_in_codes.c
        result = await self._connection.execute(
            select(columns.id, columns.code_hash, columns.remaining_attempt_count)
            .where(columns.email_hash == email_hash, columns.created_at > created_after)
            .where(columns.code_hash.is_not(None))
            .order_by(columns.id.desc())
            .limit(1)
            .with_for_update()
        )
        row = result.first()
        return StoredCode(*row) if row else None

    async def delete_codes(self, created_before: datetime) -> None:
        await self._connection.execute(
            delete(sign_in_codes).where(sign_in_codes.c.created_at < created_before)
        )


class AccountRepository:
    def __init__(self, connection: AsyncConnection) -> None:
        self._connection = connection

    async def upsert_account(self, email: str) -> UUID:
        # DO NOTHING would return no row for an existing account.
        result = await self._connection.execute(
            insert(accounts)
            .values(email=email)
            .on_conflict_do_update(index_elements=[accounts.c.email], set_={"email": email})
            .returning(accounts.c.id)
        )
        account_id: UUID = result.scalar_one()
        return account_id

    async def delete_account(self, account_id: UUID) -> None:
        await self._connection.execute(delete(accounts).where(accounts.c.id == account_id))

    async def insert_session(self, account_id: UUID, expires_at: datetime) -> UUID:
        statement = insert(sessions).values(account_id=account_id, expires_at=expires_at)
        result = await self._connection.execute(statement.returning(sessions.c.id))
        session_id: UUID = result.scalar_one()
        return session_id

    async def find_session_account(self, session_id: UUID, current_time: datetime) -> UUID | None:
        account_id: UUID | None = await self._connection.scalar(
            SELECT_SESSION_ACCOUNT, {"session_id": session_id, "current_time": current_time}
        )
        return account_id

    async def delete_session(self, session_id: UUID) -> None:
        await self._connection.execute(delete(sessions).where(sessions.c.id == session_id))

    async def delete_sessions(self, expired_before: datetime) -> None:
        await self._connection.execute(
            delete(sessions).where(sessions.c.expires_at < expired_before)
        )
