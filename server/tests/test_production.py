import pytest

from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.gunicorn_server import build_environment
from nozzlebook.production import create_production_app


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, database_url, redis_key_prefix, closed_port):
    for name, value in build_environment(database_url, redis_key_prefix, closed_port).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "SECRET_KEY",
        "REDIS_URL",
        "TRUSTED_PROXY_COUNT",
        "SMTP_HOST",
        "SMTP_SENDER",
        "S3_ENDPOINT_URL",
        "S3_BUCKET",
        "S3_ACCESS_KEY_ID",
        "S3_SECRET_ACCESS_KEY",
    ],
)
def test_a_missing_setting_prevents_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "localhost/nozzlebook"),
        ("REDIS_URL", "localhost:6379"),
        ("S3_ENDPOINT_URL", "s3.example.com"),
        ("SMTP_CA_FILE", "missing.pem"),
        ("SECRET_KEY", "short"),
        ("ALLOWED_ORIGINS", "*"),
        ("ALLOWED_ORIGINS", "https://app.example.com/"),
        ("REQUEST_RATE_PER_ACCOUNT", "fast"),
        ("RECEIPT_VERIFIER", "unknown_module:Verifier"),
    ],
)
def test_an_invalid_setting_prevents_startup(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        create_production_app()


def test_there_is_no_receipt_verifier_by_default():
    assert create_production_app().extensions["services"].receipt_verifier is None


def test_the_receipt_verifier_is_imported_by_name(monkeypatch):
    monkeypatch.setenv("RECEIPT_VERIFIER", "dev.fake_receipt_verifier:FakeReceiptVerifier")

    services = create_production_app().extensions["services"]

    assert isinstance(services.receipt_verifier, FakeReceiptVerifier)


def test_the_dev_mail_route_is_absent():
    assert create_production_app().test_client().get("/dev/last-mail").status_code == 404
