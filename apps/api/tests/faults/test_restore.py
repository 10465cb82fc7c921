import subprocess

from tests.faults.clients import create_client
from tests.faults.deployment import kill_processes, start_processes
from tests.faults.invariants import list_violations


def dump_database(database_url, dump_path):
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, database_url], check=True)


def restore_database(database_url, dump_path):
    subprocess.run(
        ["pg_restore", "--no-owner", "--exit-on-error", "--dbname", database_url, dump_path],
        check=True,
    )


def read_objects(bucket):
    return {item["path"]: bucket.get(item["path"]).bytes() for item in bucket.list().collect()}


async def test_restored_backup_serves_old_data_and_new_requests(deployment, client, slot, tmp_path):
    # With no worker running, the backup holds a pending payment and queued jobs.
    await kill_processes(deployment.workers)
    await client.send_all_requests(slot)
    dump_database(deployment.database_url, tmp_path / "backup.dump")
    objects = read_objects(deployment.store.open_bucket(deployment.name))

    await deployment.use_empty_storage("restored")
    restore_database(deployment.database_url, tmp_path / "backup.dump")
    for path, content in objects.items():
        await deployment.store.open_bucket("restored").put_async(path, content)
    await start_processes(deployment.app_processes)
    async with deployment.begin() as session:
        new_client = await create_client(session, deployment.http)
    await new_client.send_all_requests(slot)

    assert await list_violations(deployment, [client, new_client]) == []
