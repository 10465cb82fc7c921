"""Sample centers. The streets exist; the businesses and their numbers are invented."""

from datetime import time, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.clients import SeedContext
from milepost.centers import publishing
from milepost.centers.models import CenterService, Slot
from milepost.centers.schemas import CenterInput, TemplateInput
from milepost.core.clock import get_current_time


class SampleCenter(NamedTuple):
    name: str
    address_text: str
    area_code: int
    lat: float
    lng: float


CENTERS_BY_TIME_ZONE = {
    "America/Chicago": [
        SampleCenter("Uptown", "4100 McKinney Ave, Dallas, TX 75204", 214, 32.817, -96.791),
        SampleCenter("Oak Cliff", "2500 S Hampton Rd, Dallas, TX 75224", 214, 32.719, -96.857),
        SampleCenter("Buckner", "2100 S Buckner Blvd, Dallas, TX 75227", 214, 32.751, -96.683),
        SampleCenter("Irving", "1800 W Airport Fwy, Irving, TX 75062", 972, 32.837, -96.968),
        SampleCenter("Garland", "1400 S Jupiter Rd, Garland, TX 75042", 972, 32.896, -96.683),
        SampleCenter("Plano", "2300 K Ave, Plano, TX 75074", 972, 33.029, -96.698),
        SampleCenter("Arlington", "1600 E Division St, Arlington, TX 76011", 817, 32.738, -97.086),
        SampleCenter("Fort Worth", "3000 W 7th St, Fort Worth, TX 76107", 817, 32.751, -97.359),
        SampleCenter("The Heights", "1500 N Shepherd Dr, Houston, TX 77008", 713, 29.799, -95.41),
        SampleCenter("South Austin", "4400 S Congress Ave, Austin, TX 78745", 512, 30.217, -97.768),
        SampleCenter("West Loop", "1300 W Lake St, Chicago, IL 60607", 312, 41.885, -87.66),
        SampleCenter("Edgebrook", "5300 N Milwaukee Ave, Chicago, IL 60630", 773, 41.977, -87.768),
    ],
    "America/Los_Angeles": [
        SampleCenter("Mid-City", "4800 Venice Blvd, Los Angeles, CA 90019", 323, 34.046, -118.338),
        SampleCenter("Van Nuys", "7100 Van Nuys Blvd, Van Nuys, CA 91405", 818, 34.199, -118.449),
    ],
    "America/New_York": [
        SampleCenter("Rockaway", "300 US-46, Rockaway, NJ 07866", 973, 40.895, -74.52),
        SampleCenter("Newark", "900 McCarter Hwy, Newark, NJ 07102", 973, 40.74, -74.166),
    ],
    "America/Denver": [
        SampleCenter("South Broadway", "1200 S Broadway, Denver, CO 80210", 303, 39.695, -104.987),
    ],
    "America/Phoenix": [
        SampleCenter("Midtown Phoenix", "3500 N 7th St, Phoenix, AZ 85014", 602, 33.488, -112.065),
    ],
}  # fmt: skip

SATURDAY = 6
FULL_SLOT_RATIO = 0.3
FULL_SLOT_PERIOD = timedelta(days=14)


def build_weekly_templates(center_index: int) -> list[TemplateInput]:
    """Alternate between a center with long weekdays and one that also opens on Saturday."""
    is_open_saturday = center_index % 2 == 0
    periods = dict.fromkeys(range(1, 6), (time(8), time(17) if is_open_saturday else time(20)))
    if is_open_saturday:
        periods[SATURDAY] = (time(9), time(13, 30))
    return [
        TemplateInput(
            weekday=weekday,
            opens_at=opens_at,
            closes_at=closes_at,
            slot_duration_min=90,
            capacity=2,
        )
        for weekday, (opens_at, closes_at) in periods.items()
    ]


async def fill_random_slots(session: AsyncSession, center_id: UUID, random: Random) -> None:
    statement = select(Slot).where(
        Slot.center_id == center_id, Slot.starts_at < get_current_time() + FULL_SLOT_PERIOD
    )
    for slot in await session.exec(statement.order_by(col(Slot.starts_at))):
        if random.random() < FULL_SLOT_RATIO:
            slot.booked = slot.capacity


async def seed(context: SeedContext) -> None:
    """The external codes run from `C001`, which is Uptown."""
    samples = [
        (sample, time_zone)
        for time_zone, zone_samples in CENTERS_BY_TIME_ZONE.items()
        for sample in zone_samples
    ]
    for index, (sample, time_zone) in enumerate(samples):
        offers_removal = index % 4 != 1
        details = CenterInput(
            external_code=f"C{index + 1:03}",
            name=sample.name,
            address_text=sample.address_text,
            phone=f"{sample.area_code} 555 {160 + index:04}",
            lat=sample.lat,
            lng=sample.lng,
            time_zone=time_zone,
            services=[
                service
                for service in CenterService
                if offers_removal or service is not CenterService.remove
            ],
        )
        center = await publishing.create_center(context.session, details=details)
        await publishing.replace_templates(
            context.session, center_id=center.id, templates=build_weekly_templates(index)
        )
        await fill_random_slots(context.session, center.id, Random(index))
