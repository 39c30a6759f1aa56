"""The app with stand-ins for SMTP, S3, Redis and the stores."""

from pathlib import Path

from flask import Flask, request
from pydantic import SecretStr

from dev.directory_media_storage import DirectoryMediaStorage
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.in_memory_mailer import InMemoryMailer, extract_code
from nozzlebook.app import create_app
from nozzlebook.context import Services
from nozzlebook.errors import ApiError, ErrorCode
from nozzlebook.settings import Settings

MEDIA_DIRECTORY = Path(__file__).parent.parent / ".dev-media"
RAISED_LIMIT = 100_000


def create_dev_app(database_url: str) -> Flask:
    settings = Settings(
        database_url=database_url,
        database_pool_size=5,
        secret_key=SecretStr("development-only-secret-key-0000"),
        redis_url=None,
        allowed_origins=["http://localhost:*", "http://127.0.0.1:*", "http://[::1]:*"],
        trusted_proxy_count=0,
        code_requests_per_address_per_hour=RAISED_LIMIT,
        code_failures_per_address_per_day=RAISED_LIMIT,
        code_request_rate_per_ip=f"{RAISED_LIMIT}/hour",
        code_verification_rate_per_ip=f"{RAISED_LIMIT}/hour",
        request_rate_per_account=f"{RAISED_LIMIT}/minute",
    )
    mailer = InMemoryMailer()
    services = Services(
        mailer=mailer,
        media_storage=DirectoryMediaStorage(MEDIA_DIRECTORY),
        receipt_verifier=FakeReceiptVerifier(),
    )
    app = create_app(settings, services)

    @app.route("/dev/last-mail")
    def get_last_mail() -> dict[str, str]:
        """Return the latest mail to `email`, or to anyone if that parameter is absent."""
        mail = mailer.find_last_mail(request.args.get("email", "").strip().lower() or None)
        if mail is None:
            raise ApiError(ErrorCode.NOT_FOUND, "No matching mail was sent.")
        return {
            "recipient": mail.recipient,
            "subject": mail.subject,
            "text": mail.text,
            "code": extract_code(mail.text),
        }

    return app
