"""Asset files. A file is written under `incoming/` and renamed once it is complete."""

import asyncio
import os
import shutil
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager, suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile

CHUNK_BYTES = 256 * 1024


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def delete_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


class AssetStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._incoming_directory = directory / "incoming"
        self._incoming_directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    def get_path(self, account_id: UUID, asset_id: UUID) -> Path:
        return self._directory / str(account_id) / str(asset_id)

    async def has_file(self, account_id: UUID, asset_id: UUID) -> bool:
        return await aiofiles.os.path.exists(self.get_path(account_id, asset_id))

    @asynccontextmanager
    async def stage_upload(self, upload: UploadFile) -> AsyncIterator[Path]:
        """Yields a durable copy of `upload`, and deletes it unless it was published."""
        staged_path = self._incoming_directory / str(uuid4())
        try:
            async with aiofiles.open(staged_path, "xb") as staged_file:
                while chunk := await upload.read(CHUNK_BYTES):
                    await staged_file.write(chunk)
            await asyncio.to_thread(flush_to_disk, staged_path)
            yield staged_path
        finally:
            await delete_file(staged_path)

    async def publish_file(self, staged_path: Path, account_id: UUID, asset_id: UUID) -> None:
        path = self.get_path(account_id, asset_id)
        await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
        await aiofiles.os.replace(staged_path, path)
        for directory in (path.parent, self._directory):
            await asyncio.to_thread(flush_to_disk, directory)

    async def delete_files(self, account_id: UUID, asset_ids: Iterable[UUID]) -> None:
        for asset_id in asset_ids:
            await delete_file(self.get_path(account_id, asset_id))

    async def delete_account_files(self, account_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._directory / str(account_id))

    async def delete_staged_files(self, modified_before: datetime) -> None:
        """Removes what a killed worker left under `incoming/`."""
        for file_name in await aiofiles.os.listdir(self._incoming_directory):
            path = self._incoming_directory / file_name
            with suppress(FileNotFoundError):
                if await aiofiles.os.path.getmtime(path) < modified_before.timestamp():
                    await aiofiles.os.remove(path)
