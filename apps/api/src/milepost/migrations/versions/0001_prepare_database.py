"""Prepare the database"""

from alembic import op

revision = "0001"
down_revision = None
branch_labels = "milepost"
depends_on = "procrastinate_0043"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
