"""Queries on records. They are built once, because building one costs more than running it."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Executable,
    Interval,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert

from fixfinch.auth.tables import accounts
from fixfinch.errors import UnauthorizedError
from fixfinch.live.listener import build_notification
from fixfinch.ownership import OWNER_ID, OwnedRepository, is_owned
from fixfinch.records.stored_record import RecordKey, StoredRecord
from fixfinch.records.tables import records

CHANGE_STEP = timedelta(microseconds=1)


def bind_text_array(name: str) -> ColumnElement[Sequence[str]]:
    return bindparam(name, type_=ARRAY(Text, dimensions=1))


def build_reservation() -> Executable:
    start_time = func.greatest(accounts.c.last_changed_at, func.clock_timestamp())
    return (
        update(accounts)
        .where(accounts.c.id == OWNER_ID)
        .values(last_changed_at=start_time + bindparam("duration", type_=Interval))
        .returning(accounts.c.last_changed_at)
    )


def build_lookup() -> Executable:
    keys = (
        func.unnest(bind_text_array("types"), bind_text_array("ids"))
        .table_valued("type", "id")
        .render_derived()
    )
    # LATERAL with LIMIT forces one index lookup for each key, whatever the statistics say.
    match = (
        select(records.c.envelope)
        .where(is_owned(records), records.c.type == keys.c.type, records.c.id == keys.c.id)
        .limit(1)
        .lateral()
    )
    return select(keys.c.type, keys.c.id, match.c.envelope).join_from(keys, match, true())


def build_insert() -> Insert:
    rows = (
        func.unnest(*map(bind_text_array, ["types", "ids", "envelopes", "asset_id_lists"]))
        .table_valued("type", "id", "envelope", "asset_ids", with_ordinality="position")
        .render_derived()
    )
    start_time = bindparam("start_time", type_=DateTime(timezone=True))
    changed_at = start_time + rows.c.position.op("*")(literal(CHANGE_STEP, Interval))
    values = {
        "account_id": OWNER_ID,
        "type": rows.c.type,
        "id": rows.c.id,
        "changed_at": changed_at,
        "envelope": rows.c.envelope,
        "asset_ids": cast(rows.c.asset_ids, JSONB),
    }
    return insert(records).from_select(list(values), select(*values.values()))


def build_upsert() -> Insert:
    statement = build_insert()
    return statement.on_conflict_do_update(
        constraint=records.primary_key,
        set_={name: statement.excluded[name] for name in ("changed_at", "envelope", "asset_ids")},
    )


def add_notification(statement: Insert) -> Executable:
    """Notifies subscribers in the same round trip, provided that a row was written."""
    written_rows = statement.returning(records.c.account_id).cte()
    return select(build_notification(written_rows.c.account_id)).limit(1)


def build_page() -> Executable:
    changed_at = records.c.changed_at
    preceding_bytes = func.sum(func.octet_length(records.c.envelope)).over(
        order_by=changed_at, rows=(None, -1)
    )
    rows = (
        select(
            records.c.envelope,
            changed_at,
            func.lead(changed_at).over(order_by=changed_at).is_not(None).label("has_more"),
            func.coalesce(preceding_bytes, 0).label("preceding_bytes"),
        )
        .where(is_owned(records), changed_at > bindparam("since"))
        .order_by(changed_at)
        .limit(bindparam("max_count"))
        .subquery()
    )
    return (
        select(rows.c.envelope, rows.c.changed_at, rows.c.has_more)
        .where(rows.c.preceding_bytes < bindparam("max_bytes"))
        .order_by(rows.c.changed_at)
    )


RESERVE_CHANGE_TIMES = build_reservation()
SELECT_RECORDS = build_lookup()
UPSERT_RECORDS = add_notification(build_upsert())
INSERT_MISSING_RECORDS = add_notification(build_insert().on_conflict_do_nothing())
SELECT_PAGE = build_page()


@dataclass(frozen=True)
class Page:
    envelopes: list[str]
    last_changed_at: datetime
    has_more: bool


class RecordRepository(OwnedRepository):
    async def reserve_change_times(self, count: int) -> datetime:
        """Locks the account until commit. The `count` steps after the result are unused."""
        duration = count * CHANGE_STEP
        result = await self._execute(RESERVE_CHANGE_TIMES, duration=duration)
        end_time: datetime | None = result.scalar()
        if end_time is None:
            raise UnauthorizedError
        return end_time - duration

    async def find_records(self, keys: list[RecordKey]) -> dict[RecordKey, StoredRecord]:
        result = await self._execute(
            SELECT_RECORDS,
            types=[record_type for record_type, _ in keys],
            ids=[record_id for _, record_id in keys],
        )
        return {record.key: record for record in map(StoredRecord._make, result.all())}

    async def upsert_records(self, new_records: list[StoredRecord], start_time: datetime) -> None:
        await self._write_records(UPSERT_RECORDS, new_records, start_time)

    async def insert_missing_records(
        self, new_records: list[StoredRecord], start_time: datetime
    ) -> None:
        await self._write_records(INSERT_MISSING_RECORDS, new_records, start_time)

    async def _write_records(
        self, statement: Executable, new_records: list[StoredRecord], start_time: datetime
    ) -> None:
        if not new_records:
            return
        asset_id_lists = [record.find_asset_ids() for record in new_records]
        await self._execute(
            statement,
            start_time=start_time,
            types=[record.type for record in new_records],
            ids=[record.id for record in new_records],
            envelopes=[record.envelope_json for record in new_records],
            asset_id_lists=[json.dumps(ids) if ids else None for ids in asset_id_lists],
        )

    async def read_page(self, since: datetime, max_count: int, max_bytes: int) -> Page:
        """The page ends with the record that reaches `max_bytes`, so it is never empty for size."""
        result = await self._execute(
            SELECT_PAGE, since=since, max_count=max_count, max_bytes=max_bytes
        )
        rows = result.all()
        if not rows:
            return Page([], since, has_more=False)
        _, last_changed_at, has_more = rows[-1]
        return Page([row[0] for row in rows], last_changed_at, has_more)
