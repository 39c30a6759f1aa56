"""The settings and external services that an entry point passes to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from nozzlebook.auth.mailer import Mailer
from nozzlebook.entitlements.verifier import ReceiptVerifier
from nozzlebook.media.storage import MediaStorage
from nozzlebook.settings import Settings


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    media_storage: MediaStorage
    receipt_verifier: ReceiptVerifier | None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
