import pytest
from sqlalchemy import text

from dev.factories.accounts import create_account
from dev.factories.users import create_user
from milepost.admin.accounts.search import build_lookups, search_accounts


@pytest.fixture
async def caller_account(session, account):
    owner = await create_user(session, phone="+12145550111", email="owner@example.com")
    return await create_account(
        session,
        owner,
        holder_name="José O’Neil-Peña",
        account_number="TX-0421-9",
        contact_phone="+12145550122",
        contact_email="holder@example.com",
    )


@pytest.mark.parametrize(
    "query",
    [
        "jose",
        "JOSÉ",
        "Jose\u0301",
        "pena, jos",
        "o'neil",
        "oneil",
        "tx 0421 9",
        "TX-04",
        "(214) 555-0111",
        "1.214.555.0122",
        "Owner@Example.com",
        "holder@example.com",
    ],
)
async def test_account_is_found_as_a_caller_would_say_it(session, caller_account, query):
    assert await search_accounts(session, query) == [caller_account]


@pytest.mark.parametrize("query", ["%", "_", "'", "\\", "ose", "jose smith", "٣", "214555"])
async def test_query_matches_nothing(session, caller_account, query):
    assert await search_accounts(session, query) == []


@pytest.mark.parametrize("query", ["pena", "TX-04", "2145550111", "owner@example.com"])
async def test_every_lookup_can_use_an_index(database, query):
    async with database.begin() as session:
        await session.exec(text("SET LOCAL enable_seqscan = off"))
        for lookup in build_lookups(query):
            sql = lookup.compile(session.bind, compile_kwargs={"literal_binds": True})
            plan = await (await session.connection()).exec_driver_sql(f"EXPLAIN {sql}")
            assert "Seq Scan" not in "".join(plan.scalars())


async def test_single_match_opens_the_account(agent_client, caller_account):
    response = await agent_client.get("/admin/accounts?q=pena")

    assert response.headers["location"] == f"/admin/accounts/{caller_account.id}"


@pytest.mark.parametrize("query", ["q=a%00@b", "q=" + "a" * 201, "cursor=nonsense"])
async def test_invalid_query_is_refused(agent_client, query):
    assert (await agent_client.get(f"/admin/accounts?{query}")).status_code == 422
