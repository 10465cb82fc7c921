"""Index the name and the time zone of service centers"""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index("ix_service_centers_name", "service_centers", ["name"])
    op.create_index("ix_service_centers_time_zone", "service_centers", ["time_zone"])
