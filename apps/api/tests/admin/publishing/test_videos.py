from importlib.resources import files

import pytest
from sqlmodel import select

from dev.factories.training import create_video
from milepost.admin.publishing.video_inputs import MAX_VIDEO_BYTES
from milepost.training.models import TrainingVideo

MP4 = (files("dev.training_videos") / "first-visit.mp4").read_bytes()


def build_captions(text, encoding="utf-8-sig"):
    return ("captions.srt", f"1\r\n00:00:00,000 --> 00:00:02,000\r\n{text}\r\n".encode(encoding))


def upload_video(admin_client, **uploads):
    uploads = {"video": ("video.mp4", MP4), "captions": build_captions("Hello")} | uploads
    return admin_client.submit("/admin/videos/new", uploads, program_type="mobile", title="Basics")


def get_first_cues(video):
    return {language: cues[0]["text"] for language, cues in video.captions.items()}


async def test_video_is_stored_with_its_captions(admin_client, session, runtime):
    await upload_video(admin_client, captions_es=build_captions("Está bien"))

    video = (await session.exec(select(TrainingVideo))).one()
    assert await runtime.gateways.files.read(video.storage_key) == MP4
    assert get_first_cues(video) == {"en": "Hello", "es": "Está bien"}
    assert "English, Spanish" in (await admin_client.get("/admin/videos")).text


@pytest.mark.parametrize(
    ("uploads", "message"),
    [
        ({"video": ("video.mp4", b"not a video")}, "Upload an MP4 file"),
        ({"captions_es": ("notes.txt", b"No cues")}, "Upload a WebVTT or SRT file."),
        ({"captions_es": build_captions("Está bien", "cp1252")}, "Save it with UTF-8 encoding."),
        ({"captions": build_captions("x" * 200_000)}, "Choose a caption file up to 200 KB."),
    ],
)
async def test_invalid_upload_names_the_cause(admin_client, uploads, message):
    response = await upload_video(admin_client, **uploads)

    assert response.status_code == 422
    assert message in response.text
    assert 'value="Basics"' in response.text


async def test_video_over_the_limit_is_refused(admin_client):
    response = await upload_video(admin_client, video=("video.mp4", bytes(MAX_VIDEO_BYTES + 1)))

    assert "Choose a video up to 100 MB." in response.text


async def test_video_is_hidden_by_clearing_its_checkbox(admin_client, session):
    video = await create_video(session)

    await admin_client.submit(f"/admin/videos/{video.id}/edit", title=video.title)

    await session.refresh(video)
    assert not video.is_published


@pytest.mark.parametrize(("spanish_text", "expected_text"), [("Hola", "Hola"), ("Helo", "Hello")])
async def test_new_english_captions_replace_only_english_text(
    admin_client, session, spanish_text, expected_text
):
    captions = {"en": [{"text": "Helo"}], "es": [{"text": spanish_text}]}
    video = await create_video(session, captions=captions)

    uploads = {"captions": build_captions("Hello")}
    await admin_client.submit(f"/admin/videos/{video.id}/edit", uploads, title=video.title)

    await session.refresh(video)
    assert get_first_cues(video) == {"en": "Hello", "es": expected_text}
