"""Reads uploaded files. The type comes from the bytes, never from a name or header."""

import struct
from dataclasses import dataclass
from hashlib import sha256
from io import SEEK_END
from typing import IO

from anyio import CapacityLimiter, to_thread
from PIL import Image, UnidentifiedImageError
from pillow_heif import register_heif_opener
from pypdf import PasswordType, PdfReader

from milepost.core.errors import AppError, BodyTooLargeError
from milepost.documents.errors import (
    PasswordProtectedFileError,
    TooManyPixelsError,
    UnreadableFileError,
    UnsupportedFileError,
)

register_heif_opener()

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_MEGAPIXELS = 52
READ_CHUNK_BYTES = 64 * 1024
PDF_HEADER_WINDOW_BYTES = 1024

JPEG_END_MARKER = b"\xff\xd9"
PDF_MIME = "application/pdf"
IMAGE_FORMATS = ("JPEG", "PNG", "HEIF")
# Pillow reports a JPEG that carries a depth or gain map as MPO.
MIME_BY_IMAGE_FORMAT = {
    "JPEG": "image/jpeg",
    "MPO": "image/jpeg",
    "PNG": "image/png",
    "HEIF": "image/heic",
}
EXTENSION_BY_MIME = {"image/jpeg": "jpg", "image/png": "png", "image/heic": "heic", PDF_MIME: "pdf"}

# This bounds the memory and CPU that a burst of files takes from other requests.
INSPECTION_LIMITER = CapacityLimiter(2)


@dataclass(frozen=True)
class InspectedFile:
    content: IO[bytes]
    mime: str
    size_bytes: int
    digest: str


async def inspect_file(content: IO[bytes]) -> InspectedFile:
    """Describe `content`, or raise the reason that staff could not use it."""
    return await to_thread.run_sync(measure_and_identify_file, content, limiter=INSPECTION_LIMITER)


def measure_and_identify_file(content: IO[bytes]) -> InspectedFile:
    content.seek(0)
    digest = sha256()
    while chunk := content.read(READ_CHUNK_BYTES):
        digest.update(chunk)
    size_bytes = content.tell()
    if size_bytes > MAX_FILE_BYTES:
        raise BodyTooLargeError
    return InspectedFile(content, detect_mime(content), size_bytes, digest.hexdigest())


def detect_mime(content: IO[bytes]) -> str:
    try:
        mime = detect_image_mime(content) or detect_pdf_mime(content)
    except AppError:
        raise
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(megapixels=MAX_MEGAPIXELS) from error
    except Exception as error:
        # On damaged input, Pillow and pypdf raise built-in errors of almost any type.
        raise UnreadableFileError from error
    if mime is None:
        raise UnsupportedFileError
    return mime


def detect_image_mime(content: IO[bytes]) -> str | None:
    content.seek(0)
    try:
        image = Image.open(content, formats=IMAGE_FORMATS)
    except UnidentifiedImageError:
        return None
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise TooManyPixelsError(megapixels=MAX_MEGAPIXELS)
    mime = MIME_BY_IMAGE_FORMAT[str(image.format)]
    # `verify` checks only a PNG's data, and decoding the others can take hundreds of megabytes.
    if mime == "image/jpeg" and is_truncated_jpeg(content):
        raise UnreadableFileError
    if mime == "image/heic" and is_truncated_heic(content):
        raise UnreadableFileError
    image.verify()
    return mime


def is_truncated_jpeg(content: IO[bytes]) -> bool:
    """`Image.open` leaves `content` past the headers, whose thumbnail has its own end marker."""
    # In chunks, since malloc keeps a whole file's buffer resident in each thread that read one.
    last_byte = b""
    while chunk := content.read(READ_CHUNK_BYTES):
        if JPEG_END_MARKER in last_byte + chunk:
            return False
        last_byte = chunk[-1:]
    return True


def is_truncated_heic(content: IO[bytes]) -> bool:
    """Compare the declared end of the `mdat` box, which holds the picture, with the file's."""
    size_bytes = content.seek(0, SEEK_END)
    box_end, box_type = 0, b""
    while box_type != b"mdat":
        content.seek(box_end)
        box_size, box_type = struct.unpack(">I4s", content.read(8))
        if box_size == 1:
            (box_size,) = struct.unpack(">Q", content.read(8))
        # A size of 0 means that the box runs to the end of the file.
        box_end = box_end + box_size if box_size else size_bytes
    return box_end > size_bytes


def detect_pdf_mime(content: IO[bytes]) -> str | None:
    content.seek(0)
    if b"%PDF-" not in content.read(PDF_HEADER_WINDOW_BYTES):
        return None
    reader = PdfReader(content)
    # A PDF that only restricts printing or copying opens with the empty password.
    if reader.is_encrypted and reader.decrypt("") is PasswordType.NOT_DECRYPTED:
        raise PasswordProtectedFileError
    if "/Pages" not in reader.root_object:
        raise UnreadableFileError
    return PDF_MIME
