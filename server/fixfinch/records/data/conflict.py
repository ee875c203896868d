"""The losing copy of a concurrent edit."""

from typing import Literal

from pydantic import JsonValue

from fixfinch.records.data.fields import RecordData, Timestamp, Uuid


class LosingRecord(RecordData):
    type: Literal["project", "item", "release", "comment", "attachment"]
    id: Uuid
    updated_at: Timestamp
    deleted: Literal[False]
    edit_times: dict[Uuid, Timestamp]
    data: dict[str, JsonValue]


class ConflictCopyData(RecordData):
    record_id: Uuid
    losing_record: LosingRecord
