import pytest
from sqlmodel import select

from milepost.centers.models import ServiceCenter

pytestmark = pytest.mark.usefixtures("example_date")


async def test_center_is_listed_with_hours_and_slots(run_import, build_csv, guest):
    await run_import("centers", build_csv("centers", {"State": "nj", "ZIP code": "7102"}))

    [center] = (await guest.get("/centers")).json()["items"]
    assert center["addressText"] == "100 Sample St, Suite 2, Dallas, NJ 07102"
    assert center["hours"] == [
        {"weekdays": [1, 2, 3, 4, 5], "opensAt": "08:00:00", "closesAt": "17:00:00"},
        {"weekdays": [6], "opensAt": "09:00:00", "closesAt": "13:00:00"},
    ]
    assert center["openSlotCount"] > 0


@pytest.mark.parametrize(
    ("name", "expected"), [("Arizona", "America/Phoenix"), ("America/Denver", "America/Denver")]
)
async def test_arizona_center_takes_an_explicit_zone(
    run_import, build_csv, session, name, expected
):
    await run_import("centers", build_csv("centers", {"State": "AZ", "Time zone": name}))

    assert (await session.exec(select(ServiceCenter.time_zone))).one() == expected


async def test_repeat_changes_no_center(run_import, build_csv, session):
    await run_import("centers", build_csv("centers", {}))

    await run_import("centers", build_csv("centers", {"Name": "Renamed"}))

    assert (await session.exec(select(ServiceCenter.name))).all() == ["Example Downtown"]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"Longitude": "96.8"}, "needs a minus sign"),
        ({"Monday": "8 AM-8:30 AM"}, "at least one slot"),
        ({"State": "AZ", "Time zone": "MST"}, "no daylight saving time"),
        ({"Services": "Towing"}, "Calibration, Installation, Removal"),
    ],
)
async def test_invalid_center_is_reported(run_import, build_csv, changes, expected):
    [problem] = (await run_import("centers", build_csv("centers", changes))).problems

    assert expected in problem.message
