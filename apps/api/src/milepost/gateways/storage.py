"""File storage in a local directory or an S3-compatible bucket."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from typing import IO, TYPE_CHECKING, Protocol

from obstore.exceptions import BaseError
from obstore.store import LocalStore, S3Store

from milepost.gateways.errors import GatewayUnavailableError

if TYPE_CHECKING:
    from obstore import BytesStream, GetOptions

STREAM_CHUNK_BYTES = 256 * 1024
# The smallest part that S3 accepts. One part at a time bounds the memory of an upload.
S3_PART_BYTES = 5 * 1024 * 1024
# Each write holds several copies of a part. Other uploads wait in their temporary files.
MAX_PARALLEL_WRITES = 2
# The default of three minutes outlasts the request of the client who is waiting.
RETRY_TIMEOUT = timedelta(seconds=10)


class FileStore(Protocol):
    """Reading a key that does not exist raises `FileNotFoundError`."""

    async def put(self, key: str, content: bytes | IO[bytes]) -> None:
        """Store `content` atomically, replacing any file at `key`."""

    async def stream(
        self, key: str, byte_range: tuple[int, int] | None = None
    ) -> AsyncIterator[bytes]:
        """Open the file and return its chunks. `byte_range` is `(start, end)`, end exclusive."""

    async def read(self, key: str) -> bytes: ...

    async def delete(self, key: str) -> None:
        """Remove the file, if there is one."""


@contextmanager
def translate_store_errors() -> Iterator[None]:
    try:
        yield
    except BaseError as error:
        raise GatewayUnavailableError(f"file store failed with {type(error).__name__}") from error


async def iterate_chunks(chunks: "BytesStream") -> AsyncIterator[bytes]:
    with translate_store_errors():
        async for chunk in chunks:
            yield bytes(chunk)


class ObjectFileStore:
    """Stores under `file:///directory` or `s3://bucket/prefix` (configured by `AWS_*`)."""

    def __init__(self, url: str) -> None:
        self._write_limiter = asyncio.Semaphore(MAX_PARALLEL_WRITES)
        self._store: LocalStore | S3Store
        if url.startswith("file://"):
            self._store = LocalStore.from_url(url, mkdir=True)
            self._part_bytes = STREAM_CHUNK_BYTES
        elif url.startswith("s3://"):
            self._store = S3Store.from_url(
                url, retry_config={"max_retries": 3, "retry_timeout": RETRY_TIMEOUT}
            )
            self._part_bytes = S3_PART_BYTES
        else:
            raise ValueError("url must start with file:// or s3://")

    async def put(self, key: str, content: bytes | IO[bytes]) -> None:
        if not isinstance(content, bytes):
            content.seek(0)
        async with self._write_limiter:
            with translate_store_errors():
                await self._store.put_async(
                    key, content, chunk_size=self._part_bytes, max_concurrency=1
                )

    async def stream(
        self, key: str, byte_range: tuple[int, int] | None = None
    ) -> AsyncIterator[bytes]:
        options: GetOptions = {"range": byte_range} if byte_range else {}
        with translate_store_errors():
            result = await self._store.get_async(key, options=options)
        return iterate_chunks(result.stream(min_chunk_size=STREAM_CHUNK_BYTES))

    async def read(self, key: str) -> bytes:
        with translate_store_errors():
            result = await self._store.get_async(key)
            return bytes(await result.bytes_async())

    async def delete(self, key: str) -> None:
        with translate_store_errors(), suppress(FileNotFoundError):
            await self._store.delete_async(key)
