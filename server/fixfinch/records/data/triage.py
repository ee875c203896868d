"""The user's decisions about a review or a beta report."""

from typing import Literal

from fixfinch.records.data.fields import RecordData, Timestamp, Title, Uuid


class TriageEntryData(RecordData):
    project_id: Uuid
    source: Literal["review", "beta"]
    source_ref: Title
    item_id: Uuid | None
    dismissed_at: Timestamp | None
