"""Queries on assets."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    Uuid,
    any_,
    cast,
    delete,
    exists,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from fixfinch.assets.tables import assets
from fixfinch.ownership import OWNER_ID, OwnedRepository, is_owned
from fixfinch.records.tables import records


def is_expired(last_used_before: datetime) -> ColumnElement[bool]:
    is_referenced = exists().where(
        records.c.account_id == assets.c.account_id,
        records.c.asset_ids.has_key(cast(assets.c.id, Text)),
    )
    return (assets.c.last_used_at < last_used_before) & ~is_referenced


async def find_accounts_with_expired_assets(
    connection: AsyncConnection, last_used_before: datetime
) -> Sequence[UUID]:
    statement = select(assets.c.account_id).where(is_expired(last_used_before)).distinct()
    return (await connection.scalars(statement)).all()


class AssetRepository(OwnedRepository):
    async def has_asset(self, asset_id: UUID) -> bool:
        statement = select(exists().where(is_owned(assets), assets.c.id == asset_id))
        return bool((await self._execute(statement)).scalar())

    async def sum_other_asset_bytes(self, asset_id: UUID) -> int:
        statement = select(func.sum(assets.c.size_bytes)).where(
            is_owned(assets), assets.c.id != asset_id
        )
        return int((await self._execute(statement)).scalar() or 0)

    async def upsert_asset(self, asset_id: UUID, size_bytes: int, used_at: datetime) -> None:
        values = {"size_bytes": size_bytes, "last_used_at": used_at}
        await self._execute(
            insert(assets)
            .values(account_id=OWNER_ID, id=asset_id, **values)
            .on_conflict_do_update(constraint=assets.primary_key, set_=values)
        )

    async def mark_assets_used(self, asset_ids: Collection[UUID], used_at: datetime) -> None:
        is_listed = assets.c.id == any_(literal(list(asset_ids), ARRAY(Uuid)))
        await self._execute(
            update(assets).where(is_owned(assets), is_listed).values(last_used_at=used_at)
        )

    async def delete_expired_assets(self, last_used_before: datetime) -> Sequence[UUID]:
        statement = delete(assets).where(is_owned(assets), is_expired(last_used_before))
        return (await self._execute(statement.returning(assets.c.id))).scalars().all()
