"""The `data` of the records that the app imports from App Store Connect."""

from typing import Annotated, Literal

from pydantic import Field

from fixfinch.records.data.fields import (
    AssetFile,
    CalendarDate,
    LongText,
    RecordData,
    SafeInteger,
    ShortText,
    Timestamp,
    Uuid,
)


class ReviewData(RecordData):
    project_id: Uuid
    review_id: ShortText
    rating: Annotated[int, Field(ge=1, le=5)]
    title: ShortText
    body: LongText
    territory: Annotated[ShortText, Field(description="ISO 3166-1 alpha-3")]
    nickname: ShortText
    created_date: Timestamp
    response_id: ShortText | None
    response_body: LongText | None
    response_state: Literal["none", "pending", "published"]
    response_date: Timestamp | None


class SalesRow(RecordData):
    sku: Annotated[ShortText, Field(description="The app's SKU, also on an in-app purchase row")]
    territory: Annotated[ShortText, Field(description="ISO 3166-1 alpha-3")]
    product_type: ShortText
    units: SafeInteger
    proceeds: Annotated[str, Field(pattern=r"^-?[0-9]{1,15}(\.[0-9]{1,6})?$")]
    currency: ShortText
    is_approximate: Annotated[bool, Field(description="The row holds a partial refund")]


class SalesReportData(RecordData):
    vendor_hash: ShortText
    date: CalendarDate
    rows: Annotated[list[SalesRow], Field(fail_fast=True)]


class AnalyticsDayData(RecordData):
    """One day's counts. A null count is unknown, not zero."""

    project_id: Uuid
    date: CalendarDate
    impressions: SafeInteger | None
    unique_impressions: SafeInteger | None
    page_views: SafeInteger | None
    downloads: SafeInteger | None
    sessions: SafeInteger | None
    crashes: SafeInteger | None
    processing_dates: Annotated[
        dict[ShortText, CalendarDate],
        Field(
            description="The processing date of each instance that covered this day",
            fail_fast=True,
        ),
    ]


class BetaFeedbackData(RecordData):
    project_id: Uuid
    feedback_id: ShortText
    kind: Literal["screenshot", "crash"]
    comment: LongText
    app_version: ShortText | None
    build_version: ShortText | None
    device_model: ShortText | None
    os_version: ShortText | None
    created_date: Timestamp
    screenshots: Annotated[list[AssetFile], Field(fail_fast=True)]
    crash_log: AssetFile | None
    crash_signature: ShortText | None
    crash_location: Annotated[
        ShortText | None, Field(description="The top frame of the app's code")
    ]
    exception_type: ShortText | None


class PerfMetricData(RecordData):
    project_id: Uuid
    version: ShortText
    device: ShortText
    device_name: ShortText
    metric: Literal["launch", "hang", "memory", "battery"]
    percentile: ShortText
    value: Annotated[float, Field(allow_inf_nan=False)]
    unit: ShortText


class VersionStateData(RecordData):
    project_id: Uuid
    platform: ShortText
    version: ShortText
    state: ShortText
    changed_at: Timestamp
    is_observed: Annotated[bool, Field(description="`changedAt` is when the app saw the state")]
