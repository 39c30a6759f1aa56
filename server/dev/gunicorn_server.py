"""Runs the production entry point under gunicorn, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import httpx
import redis

SERVER_DIRECTORY = Path(__file__).parent.parent
TEST_REDIS_URL = os.environ.get("TEST_REDIS_URL") or "redis://localhost:6379/0"
STARTUP_TIMEOUT_SECONDS = 60
LISTEN_BACKLOG = 1024


@dataclass(frozen=True)
class GunicornServer:
    url: str
    process: subprocess.Popen[bytes]

    def kill_processes(self) -> None:
        """Send SIGKILL to the master and its workers."""
        if self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


@contextmanager
def reserve_closed_port() -> Iterator[int]:
    """Yield a loopback port that refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@contextmanager
def create_redis_key_prefix() -> Iterator[str]:
    """Yield a unique prefix, and delete its keys afterwards."""
    prefix = f"nozzlebook-test-{uuid4().hex}"
    with redis.Redis.from_url(TEST_REDIS_URL) as client:
        try:
            yield prefix
        finally:
            for key in client.scan_iter(f"{prefix}:*"):
                client.delete(key)


def build_environment(database_url: str, redis_key_prefix: str, closed_port: int) -> dict[str, str]:
    """Return every required production setting. SMTP and S3 point to `closed_port`."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "test-secret-key-of-32-characters",
        "REDIS_URL": TEST_REDIS_URL,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "TRUSTED_PROXY_COUNT": "0",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(closed_port),
        "SMTP_SENDER": "nozzlebook@example.com",
        "S3_ENDPOINT_URL": f"http://127.0.0.1:{closed_port}",
        "S3_BUCKET": "nozzlebook",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
    }


@contextmanager
def run_gunicorn(
    database_url: str, redis_key_prefix: str, *, worker_count: int = 1, **overrides: str
) -> Iterator[GunicornServer]:
    """Yield a server on a free loopback port. `overrides` are environment variables."""
    with reserve_closed_port() as closed_port:
        environment = build_environment(database_url, redis_key_prefix, closed_port)
        with socket.create_server(("127.0.0.1", 0), backlog=LISTEN_BACKLOG) as listener:
            options = [f"--bind=fd://{listener.fileno()}", f"--workers={worker_count}"]
            process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", "--log-level=warning", *options],
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **environment, **overrides},
                pass_fds=[listener.fileno()],
                start_new_session=True,
            )
            server = GunicornServer(f"http://127.0.0.1:{listener.getsockname()[1]}", process)
        try:
            # The socket already listens, so this request waits for the first worker.
            httpx.get(f"{server.url}/health", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
            yield server
        finally:
            server.kill_processes()
