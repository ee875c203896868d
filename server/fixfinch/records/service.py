"""Writes and reads an account's records."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from fixfinch.assets.repository import AssetRepository
from fixfinch.context import Context
from fixfinch.records.merge import plan_merge
from fixfinch.records.repository import CHANGE_STEP, Page, RecordRepository
from fixfinch.records.schemas import BaseEnvelope
from fixfinch.records.stored_record import serialize_envelope

MAX_PAGE_BYTES = 4 * 1024 * 1024


async def write_records(
    context: Context, account_id: UUID, envelopes: Sequence[BaseEnvelope]
) -> list[str]:
    """Merges `envelopes` in one transaction. Returns the stored JSON of each one that lost."""
    incoming_records = [serialize_envelope(envelope) for envelope in envelopes]
    record_count = len(incoming_records)
    async with context.database.begin() as connection:
        repository = RecordRepository(connection, account_id)
        # Each record can add one conflict copy.
        start_time = await repository.reserve_change_times(2 * record_count)
        stored_records = await repository.find_records([record.key for record in incoming_records])
        plan = plan_merge(incoming_records, stored_records)
        await repository.upsert_records(plan.accepted_records, start_time)
        await repository.insert_missing_records(
            plan.conflict_copies, start_time + record_count * CHANGE_STEP
        )

        # An asset's retention period starts when its last reference is replaced.
        released_asset_ids = {
            UUID(asset_id)
            for record in plan.replaced_records
            for asset_id in record.find_asset_ids()
        }
        if released_asset_ids:
            await AssetRepository(connection, account_id).mark_assets_used(
                released_asset_ids, context.get_current_time()
            )
    return [record.envelope_json for record in plan.prevailing_records]


async def read_changes(context: Context, account_id: UUID, since: datetime, limit: int) -> Page:
    async with context.database.connect() as connection:
        repository = RecordRepository(connection, account_id)
        return await repository.read_page(since, limit, MAX_PAGE_BYTES)
