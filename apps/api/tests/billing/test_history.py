import pytest
from sqlalchemy import text

from dev.factories.accounts import create_account
from dev.factories.billing import create_card, create_long_history, create_payment
from dev.factories.users import create_user
from milepost.billing.history import build_history_statement
from milepost.billing.models import Payment
from milepost.core.clock import get_current_time


async def test_pages_list_each_payment_once_when_times_are_equal(
    session, account, client, card, charge
):
    now = get_current_time()
    payments = [await create_payment(session, account, card, 100, created_at=now) for _ in range(3)]

    first_page = (await client.get("/payments?limit=2")).json()
    last_page = (await client.get("/payments", params={"cursor": first_page["nextCursor"]})).json()

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == sorted((str(payment.id) for payment in payments), reverse=True)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(("is_filtered", "expected"), [(False, [200, 100]), (True, [100])])
async def test_history_is_newest_first_and_only_the_users_own(
    session, user, account, client, card, is_filtered, expected
):
    other_user = await create_user(session)
    await create_payment(session, account, card, 100)
    await create_payment(session, await create_account(session, user), card, 200)
    await create_payment(
        session,
        await create_account(session, other_user),
        await create_card(session, other_user),
        300,
    )

    response = await client.get(
        "/payments", params={"accountId": str(account.id)} if is_filtered else {}
    )

    assert [item["amountCents"] for item in response.json()["items"]] == expected


async def test_page_is_one_statement_after_authentication(
    session, account, client, card, record_statements
):
    await create_long_history(session, account, card, 30)

    with record_statements() as statements:
        await client.get(f"/payments?accountId={account.id}")

    assert len(statements) == 2


@pytest.mark.parametrize("has_account", [False, True])
async def test_every_page_of_10000_payments_reads_only_its_own_rows(
    session, user, account, card, list_rows, has_account
):
    await create_long_history(session, account, card, 10_000)
    await session.exec(text("ANALYZE payments"))
    oldest_first = await list_rows(Payment)
    connection = await session.connection()

    async def count_rows_read(before):
        statement = build_history_statement(has_account=has_account, has_cursor=before is not None)
        parameters = {"user_id": user.id, "account_id": account.id, "row_count": 21}
        if before is not None:
            parameters |= {"before_time": before.created_at, "before_id": before.id}
        sql = statement.compile(dialect=connection.dialect)
        result = await connection.exec_driver_sql(
            f"EXPLAIN (ANALYZE, FORMAT JSON) {sql}", parameters
        )
        node = result.scalar_one()[0]["Plan"]
        while "Plans" in node:
            node = node["Plans"][0]
        return node["Actual Rows"] + node.get("Rows Removed by Filter", 0)

    cursors = [None, oldest_first[5000], oldest_first[20]]
    assert [await count_rows_read(cursor) for cursor in cursors] == [21, 21, 20]
