import asyncio

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.factories.training import create_video
from milepost.training.service import merge_ranges


@pytest.fixture
async def report_progress(session, client):
    """`await report_progress(start_sec, end_sec)` reports that range of a 100-second video."""
    video = await create_video(session)

    async def report(start_sec, end_sec):
        ranges = [{"startSec": start_sec, "endSec": end_sec}]
        response = await client.put(
            f"/training/{video.id}/progress", json={"positionSec": end_sec, "watchedRanges": ranges}
        )
        return response.json()

    return report


@pytest.mark.parametrize(("watched_sec", "is_completed"), [(89, False), (90, True)])
async def test_video_completes_at_90_percent(report_progress, watched_sec, is_completed):
    assert (await report_progress(0, watched_sec))["completed"] is is_completed


async def test_seeking_to_the_end_completes_nothing(report_progress):
    progress = await report_progress(98, 100)

    assert (progress["watchedSec"], progress["completed"]) == (2, False)


async def test_rewatching_moves_the_position_but_not_the_count(report_progress):
    await report_progress(0, 60)

    progress = await report_progress(0, 40)

    assert (progress["watchedSec"], progress["positionSec"]) == (60, 40)


async def test_seconds_past_the_end_do_not_count(report_progress):
    assert (await report_progress(50, 500))["watchedSec"] == 50


async def test_parallel_reports_add_up(report_progress):
    await asyncio.gather(*(report_progress(start, start + 20) for start in range(0, 100, 20)))

    assert (await report_progress(0, 0))["watchedSec"] == 100


async def test_list_holds_the_published_videos_of_the_users_programs(
    session, account, client, report_progress
):
    await create_video(session, program_type="mobile")
    await create_video(session, is_published=False)
    await report_progress(0, 30)

    videos = (await client.get("/training")).json()["items"]

    assert [video["positionSec"] for video in videos] == [30]


@given(st.lists(st.tuples(st.integers(0, 50), st.integers(0, 50))))
def test_merged_ranges_hold_each_second_once(ranges):
    seconds = [second for pair in merge_ranges(ranges) for second in range(*pair)]

    assert seconds == sorted({second for pair in ranges for second in range(*pair)})
