"""The losing copy of a concurrent edit."""

from typing import TYPE_CHECKING, Literal

from pydantic import JsonValue, ValidationInfo, field_validator

from fixfinch.records.data.fields import EditTimes, RecordData, Timestamp, Uuid
from fixfinch.records.registry import USER_DATA_MODELS

# A type checker cannot follow a literal that is built at run time.
if TYPE_CHECKING:
    UserRecordType = str
else:
    UserRecordType = Literal[*USER_DATA_MODELS]


class LosingRecord(RecordData):
    type: UserRecordType
    id: Uuid
    updated_at: Timestamp
    deleted: Literal[False]
    edit_times: EditTimes
    data: dict[str, JsonValue]

    @field_validator("data", mode="before")
    @classmethod
    def check_data(cls, data: object, info: ValidationInfo) -> object:
        if "type" not in info.data:
            raise ValueError("data cannot be validated without a valid type")
        USER_DATA_MODELS[info.data["type"]].model_validate(data)
        return data


class ConflictCopyData(RecordData):
    record_id: Uuid
    losing_record: LosingRecord
