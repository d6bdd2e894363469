"""Runs uvicorn as a process of its own, for what an in-process client cannot show."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

from app.settings import Settings
from tests.databases import SERVER_DIRECTORY

MEMORY_LIMIT_BYTES = 512 * 1024 * 1024
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    client: httpx2.Client
    log_path: Path


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def start_server_process(settings: Settings, directory: Path) -> Iterator[ServerProcess]:
    """Serve the database of `settings` on loopback, within MEMORY_LIMIT_BYTES."""
    log_path = directory / "server.log"
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": str(settings.public_url),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": settings.mail_from,
        "PASSWORD_HASH_ROUNDS": str(settings.password_hash_rounds),
        "SCHEDULER_ENABLED": "false",
        "LOG_LEVEL": "DEBUG",
        "TMPDIR": str(directory),
    }
    # Requests wait in the backlog of the inherited socket until uvicorn has started.
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("wb") as log:
        port = listener.getsockname()[1]
        process = subprocess.Popen(
            [
                *("sh", "-c", f'ulimit -d {MEMORY_LIMIT_BYTES // 1024}; exec "$@"', "sh"),
                *(sys.executable, "-m", "uvicorn", "app.main:create_app", "--factory"),
                *("--fd", str(listener.fileno())),
            ],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            stdout=log,
            stderr=log,
        )
    try:
        with httpx2.Client(
            base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client:
            yield ServerProcess(process, client, log_path)
    finally:
        process.kill()
        process.wait()
