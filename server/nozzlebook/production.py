"""Builds the app on PostgreSQL, Redis, SMTP and S3 from the environment."""

from collections.abc import Callable
from typing import TypeVar

from flask import Flask
from pydantic import ImportString, ValidationError

from nozzlebook.app import create_app
from nozzlebook.auth.mailer import SmtpMailer
from nozzlebook.context import Services
from nozzlebook.entitlements.verifier import ReceiptVerifier
from nozzlebook.media.storage import S3MediaStorage
from nozzlebook.settings import EnvironmentSettings, RedisUrl, S3Settings, Settings, SmtpSettings

SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


class ProductionSettings(Settings):
    redis_url: RedisUrl
    receipt_verifier: ImportString[Callable[[], ReceiptVerifier]] | None = None


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Exit with the names of the environment variables that are missing or invalid."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        problems = [
            f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None


def create_production_app() -> Flask:
    settings = load_settings(ProductionSettings)
    services = Services(
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        media_storage=S3MediaStorage(load_settings(S3Settings)),
        receipt_verifier=settings.receipt_verifier() if settings.receipt_verifier else None,
    )
    return create_app(settings, services)
