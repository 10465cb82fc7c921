from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlmodel import select

from dev.factories.documents import build_sample_image, create_document
from milepost.documents import errors, staff
from milepost.documents.previews import render_preview
from milepost.documents.schemas import DocumentTypeDraft
from milepost.documents.service import list_document_types
from milepost.notifications.models import Notification


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


async def test_accepting_sets_the_status(session, account):
    document = await create_document(session, account)

    await staff.accept_document(session, document.id)

    assert document.status == "accepted"


async def test_accepting_notifies_the_client(session, account):
    document = await create_document(session, account)

    await staff.accept_document(session, document.id)

    assert document.reference in (await session.exec(select(Notification))).one().body


async def test_rejecting_tells_the_client_the_reason(session, account):
    document = await create_document(session, account)

    await staff.reject_document(session, document.id, reason=" Page {2} is missing. ")

    assert (await session.exec(select(Notification))).one().body.endswith("Page {2} is missing.")


async def test_rejecting_needs_a_reason(session, account):
    document = await create_document(session, account)

    with pytest.raises(errors.MissingRejectReasonError):
        await staff.reject_document(session, document.id, reason=" ")


async def test_second_review_is_refused(session, account):
    document = await create_document(session, account, status="accepted")

    with pytest.raises(errors.AlreadyReviewedError):
        await staff.reject_document(session, document.id, reason="Expired.")


async def test_publishing_an_existing_key_updates_the_type(session):
    for title in ("License", "License or ID"):
        draft = DocumentTypeDraft(program_type="mobile", key="licence", title=title)
        await staff.publish_document_type(session, draft)

    assert [item.title for item in await list_document_types(session, "mobile")] == [title]


async def test_preview_of_exif_orientation_6_is_upright():
    sideways_image = Image.new("L", (200, 100), "white")
    sideways_image.paste(0, (0, 0, 100, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = await render_preview(encode_image(sideways_image, "JPEG", exif=exif))

    preview = Image.open(BytesIO(content)).convert("1", dither=Image.Dither.NONE)
    assert preview.size == (100, 200)
    assert (preview.getpixel((50, 20)), preview.getpixel((50, 180))) == (0, 255)


async def test_preview_of_heic_is_a_jpeg(session, account, runtime):
    document = await create_document(session, account, mime="image/heic")
    await runtime.gateways.files.put(document.storage_key, build_sample_image(image_format="HEIF"))

    content, mime = await staff.read_preview(runtime.gateways.files, document)

    assert (Image.open(BytesIO(content)).format, mime) == ("JPEG", "image/jpeg")


async def test_preview_shows_transparency_as_white():
    content = await render_preview(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert Image.open(BytesIO(content)).getpixel((0, 0)) == (255, 255, 255)
