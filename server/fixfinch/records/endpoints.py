"""Push and pull. Responses embed the stored JSON; `response_model` only documents them."""

import json
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Body, Path, Query, Response
from pydantic import AwareDatetime
from starlette.convertors import PathConvertor, register_url_convertor

from fixfinch.api.routing import AppContext, CurrentSession, create_authenticated_router
from fixfinch.api.schemas import describe_errors
from fixfinch.errors import InvalidRequestError
from fixfinch.records.schemas import (
    BatchRequest,
    BatchResponse,
    ConflictResponse,
    Envelope,
    SyncPage,
)
from fixfinch.records.service import read_changes, write_records

MAX_PAGE_SIZE = 1000
FIRST_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)
LAST_CURSOR = datetime(9999, 1, 1, tzinfo=UTC)


class AnyTextConvertor(PathConvertor):
    """A natural key can hold any character; `path` does not match a line break."""

    regex = "(?s:.+)"


register_url_convertor("any_text", AnyTextConvertor())
router = create_authenticated_router()


def create_json_response(status_code: int = 200, **json_by_name: str) -> Response:
    members = ",".join(f'"{name}":{value}' for name, value in json_by_name.items())
    return Response(f"{{{members}}}", status_code, media_type="application/json")


def join_json_array(json_values: list[str]) -> str:
    return f"[{','.join(json_values)}]"


@router.put(
    "/records/{type}/{id:any_text}",
    status_code=204,
    responses={409: {"model": ConflictResponse}, **describe_errors(413, 422)},
)
async def put_record(
    record_type: Annotated[str, Path(alias="type")],
    record_id: Annotated[str, Path(alias="id")],
    envelope: Annotated[Envelope, Body()],
    session: CurrentSession,
    context: AppContext,
) -> Response:
    """Stores the record unless the stored copy wins."""
    if (record_type, record_id) != (envelope.type, envelope.id):
        raise InvalidRequestError("type and id in the path must equal those in the body")
    if current_records := await write_records(context, session.account_id, [envelope]):
        return create_json_response(409, currentRecord=current_records[0].envelope_json)
    return Response(status_code=204)


@router.post("/records/batch", response_model=BatchResponse, responses=describe_errors(413, 422))
async def push_batch(batch: BatchRequest, session: CurrentSession, context: AppContext) -> Response:
    """Applies the rule of `PUT` to each record, in one transaction."""
    current_records = await write_records(context, session.account_id, batch.records)
    envelopes = [record.envelope_json for record in current_records]
    return create_json_response(rejectedRecords=join_json_array(envelopes))


@router.get("/sync", response_model=SyncPage, responses=describe_errors(422))
async def pull_changes(
    session: CurrentSession,
    context: AppContext,
    since: Annotated[AwareDatetime, Query(ge=FIRST_CURSOR, le=LAST_CURSOR)] = FIRST_CURSOR,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Response:
    """Returns the records that changed after the cursor `since`, oldest first."""
    page = await read_changes(context, session.account_id, since, limit)
    next_cursor = page.last_changed_at.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")
    return create_json_response(
        records=join_json_array(page.envelopes),
        nextCursor=json.dumps(next_cursor),
        hasMore=json.dumps(page.has_more),
        epoch=json.dumps(context.settings.sync_epoch),
    )
