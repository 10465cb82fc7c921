"""A PostgreSQL cluster of the suite's own, which it is free to crash."""

import os
import shutil
import signal
import subprocess

import psycopg

from dev.network import find_free_port
from tests.faults.processes import ChildProcess

# PostgreSQL refuses to run as root.
SERVER_USER = "nobody" if os.geteuid() == 0 else None


class PostgresCluster(ChildProcess):
    # An immediate shutdown: the next start recovers from the write-ahead log.
    stop_signal = signal.SIGQUIT

    def __init__(self, directory):
        data_directory = directory / "postgres"
        data_directory.mkdir()
        if SERVER_USER:
            directory.chmod(0o711)
            shutil.chown(data_directory, SERVER_USER)
        options = ["--auth=trust", "--username=milepost", "--no-sync", "--no-locale"]
        subprocess.run(
            ["initdb", *options, "--encoding=UTF8", data_directory],
            user=SERVER_USER,
            cwd=directory,
            stdout=subprocess.DEVNULL,
            check=True,
        )
        self.port = find_free_port()
        super().__init__(
            ["postgres", "-D", data_directory, "-h", "127.0.0.1", "-p", self.port, "-k", ""],
            log_path=directory / "postgres.log",
            environment={"LC_ALL": "C"},
            user=SERVER_USER,
        )

    def build_url(self, database_name):
        return f"postgresql://milepost@127.0.0.1:{self.port}/{database_name}"

    async def is_ready(self):
        try:
            async with await psycopg.AsyncConnection.connect(self.build_url("postgres")):
                return True
        except psycopg.OperationalError:
            return False
