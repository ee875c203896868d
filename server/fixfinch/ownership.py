"""The ownership filter. Every statement on an account's records and assets goes through it."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Result, Table, Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from fixfinch.auth.tables import accounts
from fixfinch.errors import UnauthorizedError

OWNER_ID = bindparam("owner_id", type_=Uuid)


def is_owned(table: Table) -> ColumnElement[bool]:
    return table.c.account_id == OWNER_ID


class OwnedRepository:
    """Binds `OWNER_ID` to one account, so that no caller passes an account id to a query."""

    def __init__(self, connection: AsyncConnection, account_id: UUID) -> None:
        self._connection = connection
        self._account_id = account_id

    async def _execute(
        self, statement: Executable, **parameters: object
    ) -> Result[*tuple[Any, ...]]:
        return await self._connection.execute(
            statement, {**parameters, OWNER_ID.key: self._account_id}
        )

    async def lock_account(self) -> None:
        """Serializes this account's writes until commit."""
        statement = select(accounts.c.id).where(accounts.c.id == OWNER_ID)
        if (await self._execute(statement.with_for_update(key_share=True))).first() is None:
            raise UnauthorizedError
