from io import BytesIO

import pytest

from dev.training_videos.lessons import LESSONS
from milepost.training.errors import InvalidCaptionsError, InvalidVideoError
from milepost.training.media import parse_captions, read_duration
from milepost.training.schemas import VideoDetails
from milepost.training.staff import publish_video

CONTENT = LESSONS[0].video_path.read_bytes()
SIZE = len(CONTENT)


@pytest.fixture
async def video(session, runtime):
    details = VideoDetails(
        program_type="interlock",
        title="Your first visit",
        captions="WEBVTT\n\n00:00.000 --> 00:04.000\nHello",
        captions_es="WEBVTT\n\n00:00.000 --> 00:04.000\nHola",
    )
    return await publish_video(
        session, runtime.gateways.files, details=details, content=BytesIO(CONTENT)
    )


async def test_duration_is_read_from_the_file(video):
    assert video.duration_sec == 12


async def test_captions_are_in_the_requested_language(video, client):
    response = await client.get(f"/training/{video.id}", headers={"Accept-Language": "es"})

    assert response.json()["captions"] == [{"startSec": 0, "endSec": 4, "text": "Hola"}]


async def test_video_url_plays_without_a_token(video, client, guest):
    url = (await client.get(f"/training/{video.id}")).json()["url"]

    assert (await guest.get(url)).content == CONTENT


@pytest.mark.parametrize(
    ("byte_range", "start", "end"),
    [("0-1", 0, 2), ("100-", 100, SIZE), ("-10", SIZE - 10, SIZE), ("5-99999999", 5, SIZE)],
)
async def test_range_request_returns_those_bytes(video, guest, byte_range, start, end):
    response = await guest.get(
        f"/training/{video.id}/video.mp4", headers={"Range": f"bytes={byte_range}"}
    )

    assert (response.status_code, response.content) == (206, CONTENT[start:end])
    assert response.headers["content-range"] == f"bytes {start}-{end - 1}/{SIZE}"


async def test_range_past_the_end_gets_416(video, guest):
    response = await guest.get(
        f"/training/{video.id}/video.mp4", headers={"Range": f"bytes={SIZE}-"}
    )

    assert response.status_code == 416


async def test_withdrawn_video_gets_404(session, video, guest):
    video.is_published = False
    await session.flush()

    assert (await guest.get(f"/training/{video.id}/video.mp4")).status_code == 404


@pytest.mark.parametrize("content", [b"", b"\0" * 64, b"%PDF-1.7 not a video"])
def test_file_that_is_not_mp4_is_refused(content):
    with pytest.raises(InvalidVideoError):
        read_duration(BytesIO(content))


def test_srt_with_markup_and_windows_line_ends_gives_plain_cues():
    [cue] = parse_captions("1\r\n00:01:02,500 --> 00:01:04,000\r\n<i>Blow</i> &amp;\r\nwait\r\n")

    assert (cue.start_sec, cue.end_sec, cue.text) == (62.5, 64, "Blow & wait")


def test_captions_without_cues_are_refused():
    with pytest.raises(InvalidCaptionsError):
        parse_captions("Just a transcript.")
