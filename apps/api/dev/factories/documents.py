from io import BytesIO
from typing import Any
from uuid import uuid4

from PIL import Image, ImageDraw
from pillow_heif import register_heif_opener
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from milepost.accounts.models import Account, ProgramType
from milepost.core.references import build_reference
from milepost.documents.models import Document, DocumentType
from milepost.gateways.storage import FileStore

register_heif_opener()


def build_sample_image(caption: str = "Sample", image_format: str = "JPEG") -> bytes:
    image = Image.new("RGB", (1200, 760), "#eef1f7")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 1200, 170), fill="#141f33")
    canvas.text((60, 55), f"SAMPLE: {caption}", fill="white", font_size=56)
    canvas.rounded_rectangle((60, 240, 380, 680), radius=24, fill="#dcdfe8")
    for index, width in enumerate((640, 520, 600, 380)):
        top = 260 + index * 110
        canvas.rounded_rectangle((450, top, 450 + width, top + 44), radius=22, fill="#c5cad8")
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


async def create_document_type(session: AsyncSession, **overrides: Any) -> DocumentType:
    defaults: dict[str, Any] = {
        "program_type": ProgramType.interlock,
        "key": "licence",
        "title": "Driver’s license",
        "title_es": "Licencia de conducir",
    }
    return await save_row(session, DocumentType(**defaults | overrides))


async def create_document(
    session: AsyncSession, account: Account, files: FileStore | None = None, **overrides: Any
) -> Document:
    """Create an uploaded license. With `files`, also store a sample JPEG for it."""
    document_id = uuid4()
    defaults: dict[str, Any] = {
        "id": document_id,
        "user_id": account.user_id,
        "account_id": account.id,
        "doc_type": "licence",
        "title": "Driver’s license",
        "reference": build_reference(document_id),
        "storage_key": f"documents/{account.user_id}/{document_id}",
        "mime": "image/jpeg",
        "size_bytes": 655_360,
    }
    document = Document(**defaults | overrides)
    if files is not None:
        content = build_sample_image(document.title.replace("’", "'"))
        document.size_bytes = len(content)
        await files.put(document.storage_key, content)
    return await save_row(session, document)
