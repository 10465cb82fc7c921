import socket

from dev import network


def test_free_ports_are_distinct():
    assert len({network.find_free_port() for _ in range(500)}) == 500


def test_bound_port_is_skipped(monkeypatch):
    bound_port, expected_port = network.find_free_port(), network.find_free_port()
    monkeypatch.setattr(network, "unissued_ports", iter([bound_port, expected_port]))

    with socket.create_server(("127.0.0.1", bound_port)):
        assert network.find_free_port() == expected_port
