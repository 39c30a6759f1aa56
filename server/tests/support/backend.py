from contextlib import contextmanager
from dataclasses import dataclass

import httpx
from flask import Flask

from dev.device import Device, create_pro_device
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.gunicorn_server import TEST_REDIS_URL
from dev.in_memory_mailer import InMemoryMailer, extract_code
from nozzlebook.app import create_app
from nozzlebook.context import Services
from nozzlebook.database import db
from nozzlebook.media.storage import S3MediaStorage
from nozzlebook.settings import S3Settings, Settings

EMAIL = "maker@example.com"
OTHER_EMAIL = "other@example.com"
DEFAULT_VERIFIER = FakeReceiptVerifier()


@dataclass
class Backend:
    """The app in this process, on real PostgreSQL, Redis and an S3 server."""

    app: Flask
    client: httpx.Client
    mailer: InMemoryMailer

    def request_code(self, email=EMAIL, **options):
        return self.client.post("/auth/request", json={"email": email}, **options)

    def receive_code(self, email=EMAIL):
        self.request_code(email).raise_for_status()
        return extract_code(self.mailer.find_last_mail().text)

    def verify_code(self, code, email=EMAIL):
        return self.client.post("/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email=EMAIL):
        response = self.verify_code(self.receive_code(email), email).raise_for_status()
        return Device(self.client, response.json()["token"], dataset_id=None)

    def create_pro_device(self, email=EMAIL, client=None):
        return create_pro_device(self.app, client or self.client, email)

    def run_command(self, *arguments):
        return self.app.test_cli_runner().invoke(args=arguments)

    def run_scheduled_tasks(self):
        """Run every task of the beat schedule, by the name that beat sends."""
        celery_app = self.app.extensions["celery"]
        celery_app.loader.import_default_modules()
        for entry in celery_app.conf.beat_schedule.values():
            celery_app.tasks[entry["task"]].apply(throw=True)


def create_s3_storage(port):
    return S3MediaStorage(
        S3Settings(
            endpoint_url=f"http://127.0.0.1:{port}",
            bucket="nozzlebook",
            access_key_id="test",
            secret_access_key="test",
        )
    )


@contextmanager
def create_backend(media_storage, mailer=None, receipt_verifier=DEFAULT_VERIFIER, **overrides):
    defaults = {
        "secret_key": "test-secret-key-of-32-characters",
        "redis_url": TEST_REDIS_URL,
        "trusted_proxy_count": 0,
    }
    services = Services(mailer or InMemoryMailer(), media_storage, receipt_verifier)
    app = create_app(Settings(**defaults | overrides), services)
    with httpx.Client(transport=httpx.WSGITransport(app), base_url="http://localhost") as client:
        yield Backend(app, client, services.mailer)
    with app.app_context():
        db.engine.dispose()
