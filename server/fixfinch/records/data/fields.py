"""Field types and the base model that every record's `data` shares."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_ASSET_BYTES = 25 * 1024 * 1024

Uuid = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
Timestamp = Annotated[str, Field(pattern=r"^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$")]
CalendarDate = Annotated[str, Field(pattern=r"^\d{4}-\d{2}-\d{2}$")]
Title = Annotated[str, Field(min_length=1, max_length=500)]
ShortText = Annotated[str, Field(max_length=500)]
LongText = Annotated[str, Field(max_length=100_000)]


class RecordData(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class AssetFile(RecordData):
    asset_id: Uuid
    file_name: Title
    mime_type: ShortText
    size_bytes: Annotated[int, Field(ge=0, le=MAX_ASSET_BYTES)]
