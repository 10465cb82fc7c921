from dev.seed.clients import seed_clients
from milepost.users.models import Profile


async def test_seeded_logins_have_distinct_names(session, runtime):
    context = await seed_clients(session, runtime)

    names = [accounts[0].holder_name for accounts in context.accounts.values() if accounts]

    assert len(set(names)) == len(names) == 4


async def test_seeded_profile_has_the_name_on_its_accounts(session, runtime):
    context = await seed_clients(session, runtime)

    profile = await session.get_one(Profile, context.users["multipleAccounts"].id)

    holder_names = {account.holder_name for account in context.accounts["multipleAccounts"]}
    assert holder_names == {profile.legal_name}
