"""Asset upload and download."""

from typing import Annotated
from uuid import UUID

from fastapi import Path, UploadFile
from fastapi.responses import FileResponse

from fixfinch.api.routing import AppContext, CurrentSession, create_authenticated_router
from fixfinch.api.schemas import describe_errors
from fixfinch.assets.service import find_asset_path, store_asset
from fixfinch.records.data.fields import MAX_ASSET_BYTES

MEDIA_TYPE = "application/octet-stream"
MULTIPART_OVERHEAD_BYTES = 64 * 1024

AssetId = Annotated[UUID, Path(alias="id")]

router = create_authenticated_router()


@router.put(
    "/assets/{id}",
    status_code=204,
    max_body_size=MAX_ASSET_BYTES + MULTIPART_OVERHEAD_BYTES,
    form_limits={"max_files": 1, "max_fields": 0},
    responses=describe_errors(400, 413, 422),
)
async def put_asset(
    asset_id: AssetId, file: UploadFile, session: CurrentSession, context: AppContext
) -> None:
    """A 413 means that the file exceeds 25 MB or the account's quota."""
    await store_asset(context, session.account_id, asset_id, file)


@router.get(
    "/assets/{id}",
    response_class=FileResponse,
    responses={
        200: {"content": {MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}},
        **describe_errors(404, 422),
    },
)
async def get_asset(
    asset_id: AssetId, session: CurrentSession, context: AppContext
) -> FileResponse:
    # Always a download, so that no browser renders an uploaded page on the API's origin.
    return FileResponse(
        await find_asset_path(context, session.account_id, asset_id),
        media_type=MEDIA_TYPE,
        filename=str(asset_id),
        headers={"X-Content-Type-Options": "nosniff"},
    )
