"""The envelope, with one subclass for each record type, and the bodies that carry it."""

from typing import TYPE_CHECKING, Annotated, Any, Literal, Self, Union

from pydantic import Field, create_model, model_validator
from typing_extensions import TypeAliasType

from fixfinch.api.schemas import ApiModel
from fixfinch.records.data.conflict import ConflictCopyData
from fixfinch.records.data.fields import EditTimes, NaturalKey, RecordData, Timestamp, Uuid
from fixfinch.records.registry import NATURAL_KEY_DATA_MODELS, USER_DATA_MODELS

MAX_BATCH_SIZE = 500


class BaseEnvelope(ApiModel):
    type: str
    id: str
    updated_at: Timestamp
    deleted: bool
    edit_times: EditTimes
    data: RecordData | None

    @model_validator(mode="after")
    def check_tombstone(self) -> Self:
        if self.deleted != (self.data is None):
            raise ValueError("data must be null if and only if deleted is true")
        return self


def create_envelope_model(
    record_type: str, id_type: object, data_model: type[RecordData]
) -> type[BaseEnvelope]:
    name = f"{data_model.__name__.removesuffix('Data')}Envelope"
    fields: dict[str, Any] = {
        "type": Literal[record_type],
        "id": id_type,
        "data": data_model | None,
    }
    return create_model(name, __base__=BaseEnvelope, **fields)


ENVELOPE_MODELS = [
    *(create_envelope_model(name, Uuid, model) for name, model in USER_DATA_MODELS.items()),
    *(
        create_envelope_model(name, NaturalKey, model)
        for name, model in NATURAL_KEY_DATA_MODELS.items()
    ),
    create_envelope_model("conflictCopy", NaturalKey, ConflictCopyData),
]

# A type checker cannot follow a union that is built at run time.
if TYPE_CHECKING:
    Envelope = BaseEnvelope
else:
    Envelope = TypeAliasType(
        "Envelope", Annotated[Union[*ENVELOPE_MODELS], Field(discriminator="type")]
    )


class BatchRequest(ApiModel):
    records: Annotated[list[Envelope], Field(max_length=MAX_BATCH_SIZE, fail_fast=True)]

    @model_validator(mode="after")
    def check_unique_records(self) -> Self:
        if len({(record.type, record.id) for record in self.records}) < len(self.records):
            raise ValueError("records must contain each type and id once")
        return self


class BatchResponse(ApiModel):
    rejected_records: list[Envelope]


class ConflictResponse(ApiModel):
    current_record: Envelope


class SyncPage(ApiModel):
    records: list[Envelope]
    next_cursor: str
    has_more: bool
    epoch: int
