"""Account deletion."""

from uuid import UUID

from sqlalchemy import Uuid, cast, select

from fixfinch.auth.repository import AccountRepository
from fixfinch.context import Context
from fixfinch.live.listener import build_notification


async def erase_account(context: Context, account_id: UUID) -> None:
    async with context.database.begin() as connection:
        await AccountRepository(connection).delete_account(account_id)
        # Wakes the account's sockets, which then find their sessions revoked.
        await connection.execute(select(build_notification(cast(account_id, Uuid))))
        # Before the commit: after it, a failure would leave files that no retry can reach.
        await context.asset_storage.delete_account_files(account_id)
