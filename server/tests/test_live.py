from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient

from app.live.hub import MAX_QUEUED_MESSAGES, CloseCode, Subscriber
from app.main import create_app
from app.organizations.changes import begin_change
from tests.builders import read_json
from tests.live_builders import (
    open_ready_socket,
    open_socket,
    receive_close_code,
    receive_until_notification,
    send_notification,
)


def test_notification_crosses_workers(admin, member, settings):
    with TestClient(create_app(settings)) as worker, open_ready_socket(member, worker) as socket:
        notification = send_notification(admin)
        assert receive_until_notification(socket)[-1]["notification"] == notification


def test_write_sends_changed_event(admin, member):
    with open_ready_socket(member) as socket:
        read_json(admin.put(f"/organizations/{admin.org_id}", json={"name": "Cedar Fire"}))
        assert socket.receive_json() == {"type": "changed"}


def test_events_stay_in_their_organization(admin, other_admin):
    with open_ready_socket(other_admin) as socket:
        send_notification(admin)
        own_notification = send_notification(other_admin)
        assert receive_until_notification(socket) == [
            {"type": "changed"},
            {"type": "notification", "notification": own_notification},
        ]


def test_owned_change_reaches_only_its_owner(admin, member, run_in_transaction):
    with open_ready_socket(admin) as admin_socket, open_ready_socket(member) as member_socket:
        run_in_transaction(
            lambda session: begin_change(
                session, UUID(admin.org_id), owner_user_id=UUID(member.user_id)
            )
        )
        send_notification(admin)
        sockets = (admin_socket, member_socket)
        assert [len(receive_until_notification(socket)) for socket in sockets] == [2, 3]


def test_answers_ping(member):
    with open_ready_socket(member) as socket:
        socket.send_json({"type": "ping"})
        assert socket.receive_json() == {"type": "pong"}


@pytest.mark.parametrize("message", ['{"sessionToken": "invalid"}', "{}", "not JSON"])
def test_refuses_invalid_first_message(client, message):
    with client.websocket_connect("/live") as socket:
        socket.send_text(message)
        assert receive_close_code(socket) == CloseCode.TOKEN_INVALID


def test_refuses_removed_member(admin, member):
    read_json(admin.delete(f"/members/{member.member_id}"))
    with open_socket(member) as socket:
        assert receive_close_code(socket) == CloseCode.MEMBERSHIP_ENDED


def test_removal_closes_socket(admin, member):
    with open_ready_socket(member) as socket:
        read_json(admin.delete(f"/members/{member.member_id}"))
        assert receive_close_code(socket) == CloseCode.MEMBERSHIP_ENDED


def test_sign_out_closes_socket(member):
    with open_ready_socket(member) as socket:
        member.post("/auth/logout", json={"refreshToken": member.tokens["refreshToken"]})
        assert receive_close_code(socket) == CloseCode.TOKEN_INVALID


def test_queue_of_stalled_client_is_bounded():
    subscriber = Subscriber(uuid4(), uuid4(), uuid4())
    for _ in range(MAX_QUEUED_MESSAGES * 2):
        subscriber.enqueue_message("{}")
    messages = [subscriber.queue.get_nowait() for _ in range(subscriber.queue.qsize())]
    assert messages[MAX_QUEUED_MESSAGES:] == [CloseCode.TRY_AGAIN_LATER]
