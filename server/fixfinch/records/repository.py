"""Queries on records. They are built once, because building one costs more than running it."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import (
    ARRAY,
    ColumnElement,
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
from sqlalchemy.dialects.postgresql import JSONB, insert

from fixfinch.auth.tables import accounts
from fixfinch.errors import UnauthorizedError
from fixfinch.live.listener import build_notification
from fixfinch.ownership import OWNER_ID, OwnedRepository, is_owned
from fixfinch.records.stored_record import RecordKey, StoredRecord
from fixfinch.records.tables import records

CHANGE_STEP = timedelta(microseconds=1)


def bind_text_array(name: str) -> ColumnElement[Sequence[str]]:
    return bindparam(name, type_=ARRAY(Text, dimensions=1))


def build_snapshot() -> Executable:
    keys = (
        func.unnest(bind_text_array("types"), bind_text_array("ids"))
        .table_valued("type", "id")
        .render_derived()
    )
    # LATERAL with LIMIT forces one index lookup for each key, whatever the statistics say.
    match = (
        select(records.c.type, records.c.id, records.c.envelope)
        .where(is_owned(records), records.c.type == keys.c.type, records.c.id == keys.c.id)
        .limit(1)
        .lateral()
    )
    return (
        select(accounts.c.last_changed_at, match)
        .select_from(accounts.outerjoin(keys.join(match, true()), true()))
        .where(accounts.c.id == OWNER_ID)
    )


def build_conditional_write() -> Executable:
    # Locks the account's row until commit, so commit order equals `changed_at` order. It matches
    # no row, and nothing is written, when another write has committed since the snapshot.
    duration = bindparam("duration", type_=Interval)
    start_time = func.greatest(accounts.c.last_changed_at, func.clock_timestamp())
    reservation = (
        update(accounts)
        .where(accounts.c.id == OWNER_ID, accounts.c.last_changed_at == bindparam("version"))
        .values(last_changed_at=start_time + duration)
        .returning(accounts.c.id, (accounts.c.last_changed_at - duration).label("start_time"))
        .cte("reservation")
    )
    rows = (
        func.unnest(*map(bind_text_array, ["types", "ids", "envelopes", "asset_id_lists"]))
        .table_valued("type", "id", "envelope", "asset_ids", with_ordinality="position")
        .render_derived()
    )
    offset = rows.c.position.op("*")(literal(CHANGE_STEP, Interval))
    key_values = {"account_id": reservation.c.id, "type": rows.c.type, "id": rows.c.id}
    other_values = {
        "changed_at": reservation.c.start_time + offset,
        "envelope": rows.c.envelope,
        "asset_ids": cast(rows.c.asset_ids, JSONB),
    }
    values = key_values | other_values
    insertion = insert(records).from_select(
        list(values), select(*values.values()).join_from(reservation, rows, true())
    )
    upsert = insertion.on_conflict_do_update(
        constraint=records.primary_key,
        set_={name: insertion.excluded[name] for name in other_values},
    )
    return select(build_notification(reservation.c.id)).add_cte(upsert.cte("upsert"))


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


SELECT_SNAPSHOT = build_snapshot()
WRITE_IF_UNCHANGED = build_conditional_write()
SELECT_PAGE = build_page()


@dataclass(frozen=True)
class Snapshot:
    # The account's `last_changed_at`, which every write increases.
    version: datetime
    records: dict[RecordKey, StoredRecord]


@dataclass(frozen=True)
class Page:
    envelopes: list[str]
    last_changed_at: datetime
    has_more: bool


class RecordRepository(OwnedRepository):
    async def read_snapshot(self, candidates: list[StoredRecord]) -> Snapshot:
        """Reads the stored copies that have the keys of `candidates`."""
        result = await self._execute(
            SELECT_SNAPSHOT,
            types=[record.type for record in candidates],
            ids=[record.id for record in candidates],
        )
        rows = result.all()
        if not rows:
            raise UnauthorizedError
        matches = [StoredRecord(*row[1:]) for row in rows if row.envelope is not None]
        return Snapshot(rows[0].last_changed_at, {record.key: record for record in matches})

    async def write_if_unchanged(self, new_records: list[StoredRecord], version: datetime) -> bool:
        """Upserts and notifies atomically. Returns False when `version` is outdated."""
        asset_id_lists = [record.find_asset_ids() for record in new_records]
        result = await self._execute(
            WRITE_IF_UNCHANGED,
            version=version,
            duration=len(new_records) * CHANGE_STEP,
            types=[record.type for record in new_records],
            ids=[record.id for record in new_records],
            envelopes=[record.envelope_json for record in new_records],
            asset_id_lists=[json.dumps(ids) if ids else None for ids in asset_id_lists],
        )
        return result.first() is not None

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
