"""Index the prefixes of each word of a holder's name, in place of its trigrams"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    # The cost keeps the planner from calling the function on every row of a table scan.
    op.execute(
        """
        CREATE OR REPLACE FUNCTION list_name_prefixes(name text) RETURNS text[]
        LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 1000
        RETURN ARRAY(
            SELECT left(word, prefix_length)
            FROM string_to_table(fold_name(name), ' ') AS word,
                generate_series(1, length(word)) AS prefix_length
        )
        """
    )
    with op.get_context().autocommit_block():
        # An interrupted run leaves an invalid index.
        op.execute("DROP INDEX CONCURRENTLY IF EXISTS search_accounts_name_prefixes")
        op.execute(
            "CREATE INDEX CONCURRENTLY search_accounts_name_prefixes ON accounts"
            " USING gin (list_name_prefixes(holder_name))"
        )
        op.execute("ANALYZE accounts")
        op.execute("DROP INDEX CONCURRENTLY IF EXISTS search_accounts_holder_name")
