"""Reads what publishing needs from a video file and its caption files."""

import html
import io
import re
import struct
from typing import IO

from milepost.training.errors import InvalidCaptionsError, InvalidVideoError
from milepost.training.schemas import MAX_DURATION_SEC, CaptionCue

TIMESTAMP = r"(?:\d+:)?\d\d:\d\d[.,]\d{3}"
CUE_PATTERN = re.compile(rf"^({TIMESTAMP}) +--> +({TIMESTAMP}).*((?:\n.+)+)", re.MULTILINE)


def parse_timestamp(timestamp: str) -> float:
    parts = reversed(timestamp.replace(",", ".").split(":"))
    return float(sum(float(part) * 60**index for index, part in enumerate(parts)))


def parse_captions(caption_file: str) -> list[CaptionCue]:
    """Return the cues of a WebVTT or SRT file as plain text.

    The app draws them itself, since its player loads no separate caption file.
    """
    content = "\n".join(line.strip() for line in caption_file.splitlines())
    cues = [
        CaptionCue(
            start_sec=parse_timestamp(start),
            end_sec=parse_timestamp(end),
            text=" ".join(html.unescape(re.sub(r"<[^<>]*>", "", text)).split()),
        )
        for start, end, text in CUE_PATTERN.findall(content)
    ]
    if not cues:
        raise InvalidCaptionsError
    return cues


def seek_to_box(video: IO[bytes], box_type: bytes) -> None:
    """Skip sibling MP4 boxes up to the payload of the next `box_type`."""
    while True:
        box_start = video.tell()
        box_size, current_type = struct.unpack(">I4s", video.read(8))
        if box_size == 1:
            (box_size,) = struct.unpack(">Q", video.read(8))
        if current_type == box_type:
            return
        if box_size < 8:
            raise InvalidVideoError
        video.seek(box_start + box_size)


def read_duration(video: IO[bytes]) -> int:
    """Return the whole seconds that the movie header of an MP4 file states."""
    video.seek(0)
    try:
        seek_to_box(video, b"moov")
        seek_to_box(video, b"mvhd")
        header_layout = ">19xIQ" if video.read(1) == b"\x01" else ">11xII"
        timescale, duration = struct.unpack_from(header_layout, video.read(32))
        duration_sec: int = duration // timescale
    except (struct.error, ZeroDivisionError, OverflowError) as error:
        raise InvalidVideoError from error
    if not 1 <= duration_sec <= MAX_DURATION_SEC:
        raise InvalidVideoError
    return duration_sec


def read_size(video: IO[bytes]) -> int:
    return video.seek(0, io.SEEK_END)
