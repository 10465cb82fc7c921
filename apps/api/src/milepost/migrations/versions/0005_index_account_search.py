"""Index the back office's account search"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    # Lower case without accents or apostrophes, with a space before each word.
    op.execute(
        r"""
        CREATE FUNCTION fold_name(name text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN ' ' || translate(
            lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f\u0027\u2019]', '', 'g')),
            '-.,"(',
            '     '
        )
        """
    )
    op.execute(
        "CREATE INDEX search_accounts_holder_name ON accounts"
        " USING gin (fold_name(holder_name) gin_trgm_ops)"
    )
    op.execute("CREATE INDEX search_accounts_contact_email ON accounts (contact_email)")
    op.execute("CREATE INDEX search_accounts_created_at ON accounts (created_at, id)")
