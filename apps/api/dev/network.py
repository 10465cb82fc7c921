import random
import socket
from contextlib import suppress
from ipaddress import ip_address

import psutil

VIRTUAL_INTERFACE_PREFIXES = ("docker", "br-", "bridge", "veth", "utun", "tun", "vmnet")
# Below the ephemeral range, from which another socket could take a port while its server is down.
PORT_RANGE = range(20_000, 32_000)

unissued_ports = iter(random.sample(PORT_RANGE, len(PORT_RANGE)))


def find_free_port() -> int:
    """Return a loopback port that is free, and that no earlier call has returned."""
    for port in unissued_ports:
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port
    raise OSError(f"no free port remains in {PORT_RANGE}")


def find_lan_host() -> str:
    """Return this computer's address as a phone on the same network sees it."""
    hosts = (
        address.address
        for interface, addresses in psutil.net_if_addrs().items()
        if not interface.startswith(VIRTUAL_INTERFACE_PREFIXES)
        for address in addresses
        if address.family == socket.AF_INET
    )
    lan_hosts = (
        host
        for host in hosts
        if not (ip_address(host).is_loopback or ip_address(host).is_link_local)
    )
    return next(lan_hosts, "127.0.0.1")
