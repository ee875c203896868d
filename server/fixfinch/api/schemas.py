"""The base of all request and response bodies, and the shape of an error."""

from typing import Any

from pydantic import BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel

MAX_MEMBER_COUNT = 100


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, serialize_by_alias=True, extra="forbid", strict=True
    )

    @model_validator(mode="before")
    @classmethod
    def check_member_count(cls, value: object) -> object:
        """Pydantic would build one error for each unknown member, at a kilobyte each."""
        if isinstance(value, dict) and len(value) > MAX_MEMBER_COUNT:
            raise ValueError(f"an object must have at most {MAX_MEMBER_COUNT} members")
        return value


class ErrorResponse(ApiModel):
    detail: str


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Returns a route's `responses` entries for the OpenAPI document."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
