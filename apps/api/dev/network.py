import socket
from ipaddress import ip_address

import psutil

VIRTUAL_INTERFACE_PREFIXES = ("docker", "br-", "bridge", "veth", "utun", "tun", "vmnet")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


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
