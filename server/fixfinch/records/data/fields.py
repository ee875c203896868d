"""Field types and the base model that every record's `data` shares."""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from fixfinch.api.schemas import ApiModel

MAX_ASSET_BYTES = 25 * 1024 * 1024
DATE_PATTERN = r"[0-9]{4}-[0-9]{2}-[0-9]{2}"


def check_calendar_value(value: str) -> str:
    """Rejects what matches the pattern but does not exist, such as February 30."""
    datetime.fromisoformat(value)
    return value


Uuid = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
# The fixed width makes string order chronological.
Timestamp = Annotated[
    str,
    Field(pattern=rf"^{DATE_PATTERN}T[0-9]{{2}}:[0-9]{{2}}:[0-9]{{2}}\.[0-9]{{3}}Z$"),
    AfterValidator(check_calendar_value),
]
CalendarDate = Annotated[
    str, Field(pattern=rf"^{DATE_PATTERN}$"), AfterValidator(check_calendar_value)
]
EditTimes = Annotated[dict[Uuid, Timestamp], Field(max_length=1000, fail_fast=True)]
# The range that JavaScript represents exactly.
SafeInteger = Annotated[int, Field(gt=-(2**53), lt=2**53)]

# PostgreSQL cannot store U+0000. The JSON parser has already rejected lone surrogates.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Title = Annotated[StorableText, Field(min_length=1, max_length=500)]
ShortText = Annotated[StorableText, Field(max_length=500)]
LongText = Annotated[StorableText, Field(max_length=100_000)]
# At four bytes a character, this fits in a B-tree index entry (2,704 bytes).
NaturalKey = Annotated[StorableText, Field(min_length=1, max_length=640)]


class RecordData(ApiModel):
    pass


class AssetFile(RecordData):
    asset_id: Uuid
    file_name: Title
    mime_type: ShortText
    size_bytes: Annotated[int, Field(ge=0, le=MAX_ASSET_BYTES)]
