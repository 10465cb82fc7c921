"""SeaweedFS on loopback, as the S3-compatible store."""

import json
import secrets

import httpx
from obstore.exceptions import BaseError
from obstore.store import S3Store

from dev.network import find_free_port
from tests.faults.processes import ChildProcess, is_answering, wait_until

SERVICES = ("master", "volume", "filer", "s3")


class ObjectStore(ChildProcess):
    def __init__(self, directory):
        data_directory = directory / "seaweedfs"
        data_directory.mkdir()
        self.ports = {service: find_free_port() for service in SERVICES}
        self.config = {
            "aws_endpoint": f"http://127.0.0.1:{self.ports['s3']}",
            "aws_access_key_id": "milepost",
            "aws_secret_access_key": secrets.token_hex(16),
        }
        credentials = {"accessKey": "milepost", "secretKey": self.config["aws_secret_access_key"]}
        identity = {"name": "milepost", "credentials": [credentials], "actions": ["Admin"]}
        identity_path = directory / "identities.json"
        identity_path.write_text(json.dumps({"identities": [identity]}))
        command = [
            *("weed", "server", "-s3", f"-dir={data_directory}", f"-s3.config={identity_path}"),
            *("-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false"),
            *("-master.peers=none", "-master.volumeSizeLimitMB=256", "-volume.max=64"),
            *("-s3.port.iceberg=0", "-s3.localSocket=s3.sock", "-filer.localSocket=filer.sock"),
            *(f"-{service}.port={port}" for service, port in self.ports.items()),
            *(f"-{service}.port.grpc={find_free_port()}" for service in SERVICES),
        ]
        super().__init__(command, log_path=directory / "seaweedfs.log")

    @property
    def client_environment(self):
        variables = {name.upper(): value for name, value in self.config.items()}
        return variables | {"AWS_ALLOW_HTTP": "true"}

    def open_bucket(self, name):
        return S3Store(name, config=self.config, client_options={"allow_http": True})

    async def is_ready(self):
        return await is_answering(f"{self.config['aws_endpoint']}/status")

    async def create_bucket(self, name):
        async with httpx.AsyncClient(trust_env=False) as client:
            response = await client.post(f"http://127.0.0.1:{self.ports['filer']}/buckets/{name}/")
        response.raise_for_status()
        bucket = self.open_bucket(name)

        async def is_writable():
            try:
                await bucket.put_async("probe", b"probe")
            except (BaseError, FileNotFoundError):
                return False
            await bucket.delete_async("probe")
            return True

        await wait_until(is_writable)
