"""Helpers that open and read /live sockets."""

from contextlib import contextmanager

from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from tests.builders import Account, read_json


@contextmanager
def open_socket(account: Account, client: TestClient | None = None):
    with (client or account.client).websocket_connect("/live") as socket:
        socket.send_json({"sessionToken": account.tokens["sessionToken"]})
        yield socket


@contextmanager
def open_ready_socket(account: Account, client: TestClient | None = None):
    with open_socket(account, client) as socket:
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_until_notification(socket) -> list[dict]:
    messages = [socket.receive_json()]
    while messages[-1]["type"] != "notification":
        messages.append(socket.receive_json())
    return messages


def receive_close_code(socket) -> int:
    try:
        while True:
            socket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code


def send_notification(admin: Account) -> dict:
    return read_json(admin.post("/notifications", json={"title": "Road closed"}))
