"""The `data` of the records that the user writes."""

from typing import Annotated, Literal, get_args

from pydantic import Field

from fixfinch.records.data.fields import (
    AssetFile,
    CalendarDate,
    LongText,
    RecordData,
    ShortText,
    StorableText,
    Timestamp,
    Title,
    Uuid,
)

Platform = Literal["iphone", "ipad", "mac", "watch", "tv", "vision"]
Platforms = Annotated[list[Platform], Field(max_length=len(get_args(Platform)))]
Tag = Annotated[StorableText, Field(min_length=1, max_length=50)]


class ProjectData(RecordData):
    name: Title
    bundle_id: ShortText | None
    store_app_id: ShortText | None
    sku: ShortText | None
    icon_asset_id: Uuid | None
    wash_color: Annotated[str, Field(pattern=r"^#[0-9a-fA-F]{6}$")] | None
    platforms: Platforms
    created_at: Timestamp


class ItemData(RecordData):
    project_id: Uuid
    kind: Literal["bug", "feature", "idea"]
    title: Title
    body: LongText
    status: Literal["open", "inProgress", "resolved", "closed", "wontFix"]
    severity: Literal["critical", "major", "minor", "trivial"] | None
    priority: Literal["p0", "p1", "p2", "p3"]
    tags: Annotated[list[Tag], Field(max_length=50)]
    platforms: Platforms
    effort: Annotated[int, Field(ge=1, le=13)] | None
    staged: bool
    release_id: Uuid | None
    source: Literal["manual", "review", "beta", "assistant", "voice", "import"]
    source_ref: ShortText | None
    created_at: Timestamp


class ReleaseData(RecordData):
    project_id: Uuid
    version: Annotated[StorableText, Field(min_length=1, max_length=100)]
    target_date: CalendarDate | None
    state: Literal["planned", "submitted", "released"]
    released_at: Timestamp | None
    notes: LongText
    changelog: LongText | None
    created_at: Timestamp


class CommentData(RecordData):
    item_id: Uuid
    body: Annotated[StorableText, Field(min_length=1, max_length=20_000)]
    created_at: Timestamp


class AttachmentData(AssetFile):
    item_id: Uuid
    created_at: Timestamp
