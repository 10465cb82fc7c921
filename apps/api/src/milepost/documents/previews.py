"""Converts an uploaded photo to a JPEG that any browser shows."""

from io import BytesIO

from PIL import Image, ImageOps

from milepost.core.helper_process import run_in_helper_process
from milepost.documents.errors import UnreadableFileError
from milepost.documents.files import IMAGE_FORMATS

PREVIEW_SIZE = (2000, 2000)


async def render_preview(image_content: bytes) -> bytes:
    """Return the image as an upright JPEG without metadata."""
    try:
        return await run_in_helper_process(convert_to_preview, image_content)
    except (OSError, ValueError, EOFError) as error:
        raise UnreadableFileError from error


def convert_to_preview(image_content: bytes) -> bytes:
    with Image.open(BytesIO(image_content), formats=IMAGE_FORMATS) as image:
        image.thumbnail(PREVIEW_SIZE)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # JPEG has no transparency, and dark text on a transparent scan would vanish on black.
    preview = Image.new("RGB", upright_image.size, "white")
    preview.paste(upright_image, mask=upright_image)
    output = BytesIO()
    preview.save(output, "JPEG", quality=85)
    return output.getvalue()
