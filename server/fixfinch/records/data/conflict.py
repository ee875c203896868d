"""The losing copy of a concurrent edit."""

from typing import Literal, Self

from pydantic import JsonValue, model_validator

from fixfinch.records.data import user
from fixfinch.records.data.fields import EditTimes, RecordData, Timestamp, Uuid

# The types whose losing edits are saved as conflict copies.
USER_DATA_MODELS: dict[str, type[RecordData]] = {
    "project": user.ProjectData,
    "item": user.ItemData,
    "release": user.ReleaseData,
    "comment": user.CommentData,
    "attachment": user.AttachmentData,
}


class LosingRecord(RecordData):
    type: Literal["project", "item", "release", "comment", "attachment"]
    id: Uuid
    updated_at: Timestamp
    deleted: Literal[False]
    edit_times: EditTimes
    data: dict[str, JsonValue]

    @model_validator(mode="after")
    def check_data(self) -> Self:
        USER_DATA_MODELS[self.type].model_validate(self.data)
        return self


class ConflictCopyData(RecordData):
    record_id: Uuid
    losing_record: LosingRecord
