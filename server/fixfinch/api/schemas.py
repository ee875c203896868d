"""The base of all request and response bodies, and the shape of an error."""

from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, serialize_by_alias=True, extra="forbid", strict=True
    )


class ErrorResponse(ApiModel):
    detail: str


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Returns a route's `responses` entries for the OpenAPI document."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
