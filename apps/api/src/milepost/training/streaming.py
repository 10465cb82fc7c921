"""Serves a video in byte ranges, which players need to start early and to seek."""

import re

from fastapi import Response
from fastapi.responses import StreamingResponse

from milepost.gateways.storage import FileStore
from milepost.training.models import TrainingVideo

RANGE_PATTERN = re.compile(r"bytes=([0-9]{1,18})-([0-9]{0,18})|bytes=-([0-9]{1,18})")
VIDEO_HEADERS = {"Accept-Ranges": "bytes", "Cache-Control": "public, max-age=86400"}


def parse_byte_range(header: str, size_bytes: int) -> tuple[int, int] | None:
    """Return `(start, end)`, end exclusive, or None unless `header` names a single range."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first_byte, last_byte, suffix_length = match.groups()
    if suffix_length:
        return max(0, size_bytes - int(suffix_length)), size_bytes
    return int(first_byte), min(int(last_byte) + 1, size_bytes) if last_byte else size_bytes


async def build_video_response(
    files: FileStore, video: TrainingVideo, range_header: str
) -> Response:
    byte_range = parse_byte_range(range_header, video.size_bytes)
    start, end = byte_range or (0, video.size_bytes)
    if start >= end:
        return Response(status_code=416, headers={"Content-Range": f"bytes */{video.size_bytes}"})
    headers = VIDEO_HEADERS | {"Content-Length": str(end - start)}
    if byte_range:
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{video.size_bytes}"
    return StreamingResponse(
        await files.stream(video.storage_key, byte_range),
        status_code=206 if byte_range else 200,
        media_type="video/mp4",
        headers=headers,
    )
