"""Writes and reads an account's records."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from fixfinch.assets.repository import AssetRepository
from fixfinch.context import Context
from fixfinch.records.merge import plan_merge
from fixfinch.records.repository import Page, RecordRepository
from fixfinch.records.schemas import BaseEnvelope
from fixfinch.records.stored_record import StoredRecord, serialize_envelope

MAX_PAGE_BYTES = 4 * 1024 * 1024


class OutdatedSnapshotError(Exception):
    """Another write to the account committed between the read and the write."""


async def merge_records(
    context: Context,
    connection: AsyncConnection,
    account_id: UUID,
    incoming_records: list[StoredRecord],
) -> list[StoredRecord]:
    repository = RecordRepository(connection, account_id)
    snapshot = await repository.read_snapshot(incoming_records)
    plan = plan_merge(incoming_records, snapshot.records)

    new_records = list(plan.accepted_records)
    if plan.conflict_copies:
        # A copy that exists is left alone, above all as a tombstone: the user discarded it.
        stored_copies = (await repository.read_snapshot(plan.conflict_copies)).records
        existing_keys = stored_copies.keys() | {record.key for record in incoming_records}
        new_records += [copy for copy in plan.conflict_copies if copy.key not in existing_keys]

    # An asset's retention period starts when its last reference is replaced.
    released_asset_ids = {
        UUID(asset_id) for record in plan.replaced_records for asset_id in record.find_asset_ids()
    }
    if released_asset_ids:
        await AssetRepository(connection, account_id).mark_assets_used(
            released_asset_ids, context.get_current_time()
        )

    if new_records and not await repository.write_if_unchanged(new_records, snapshot.version):
        raise OutdatedSnapshotError
    return plan.prevailing_records


async def write_records(
    context: Context, account_id: UUID, envelopes: Sequence[BaseEnvelope]
) -> list[StoredRecord]:
    """Merges `envelopes` atomically. Returns the stored copy of each one that lost.

    One account's writes seldom overlap, so the first attempt reads without a lock, which takes
    two round trips instead of five. The second locks the account first and cannot be outdated.
    """
    incoming_records = [serialize_envelope(envelope) for envelope in envelopes]
    with suppress(OutdatedSnapshotError):
        async with context.database.connect() as connection:
            return await merge_records(context, connection, account_id, incoming_records)
    async with context.database.begin() as connection:
        await RecordRepository(connection, account_id).lock_account()
        return await merge_records(context, connection, account_id, incoming_records)


async def read_changes(context: Context, account_id: UUID, since: datetime, limit: int) -> Page:
    async with context.database.connect() as connection:
        repository = RecordRepository(connection, account_id)
        return await repository.read_page(since, limit, MAX_PAGE_BYTES)
