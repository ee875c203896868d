"""Stores, finds and expires assets."""

from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from fastapi import UploadFile

from fixfinch.assets.repository import AssetRepository, find_accounts_with_expired_assets
from fixfinch.context import Context
from fixfinch.errors import NotFoundError, TooLargeError, UnauthorizedError
from fixfinch.records.data.fields import MAX_ASSET_BYTES

UNREFERENCED_RETENTION = timedelta(days=7)


async def store_asset(
    context: Context, account_id: UUID, asset_id: UUID, upload: UploadFile
) -> None:
    """Assets are immutable: uploading a stored id again only renews its retention."""
    size_bytes = upload.size or 0
    if size_bytes > MAX_ASSET_BYTES:
        raise TooLargeError(f"file has {size_bytes} bytes; the limit is {MAX_ASSET_BYTES}")

    storage = context.asset_storage
    async with storage.stage_upload(upload) as staged_path, context.database.begin() as connection:
        repository = AssetRepository(connection, account_id)
        await repository.lock_account()
        # After a restore, a row can exist without its file.
        if await repository.has_asset(asset_id) and await storage.has_file(account_id, asset_id):
            await repository.mark_assets_used([asset_id], context.get_current_time())
            return
        quota_bytes = context.settings.asset_quota_bytes
        if await repository.sum_other_asset_bytes(asset_id) + size_bytes > quota_bytes:
            raise TooLargeError(f"The account's asset quota of {quota_bytes} bytes is exceeded")
        await repository.upsert_asset(asset_id, size_bytes, context.get_current_time())
        await storage.publish_file(staged_path, account_id, asset_id)


async def find_asset_path(context: Context, account_id: UUID, asset_id: UUID) -> Path:
    async with context.database.connect() as connection:
        has_asset = await AssetRepository(connection, account_id).has_asset(asset_id)
    if not has_asset or not await context.asset_storage.has_file(account_id, asset_id):
        raise NotFoundError(f"Asset {asset_id} does not exist")
    return context.asset_storage.get_path(account_id, asset_id)


async def delete_unreferenced_assets(context: Context) -> None:
    await context.asset_storage.delete_abandoned_uploads()

    last_used_before = context.get_current_time() - UNREFERENCED_RETENTION
    async with context.database.connect() as connection:
        account_ids = await find_accounts_with_expired_assets(connection, last_used_before)
    for account_id in account_ids:
        # `lock_account` raises when the account was deleted in the meantime.
        with suppress(UnauthorizedError):
            async with context.database.begin() as connection:
                repository = AssetRepository(connection, account_id)
                await repository.lock_account()
                asset_ids = await repository.delete_expired_assets(last_used_before)
                await context.asset_storage.delete_files(account_id, asset_ids)
