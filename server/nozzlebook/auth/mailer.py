import logging
import smtplib
import ssl
from dataclasses import dataclass
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message

from nozzlebook.errors import ApiError, ErrorCode
from nozzlebook.settings import SmtpSettings

logger = logging.getLogger(__name__)

MIN_PERMANENT_FAILURE_STATUS = 500


@dataclass(frozen=True)
class OutgoingMail:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    def send_mail(self, mail: OutgoingMail) -> None:
        """Raise ApiError with MAIL_UNAVAILABLE if `mail` cannot be sent now."""


class VerifiedConnection(Connection):
    """Adds the certificate verification and the timeout that Flask-Mail's connection lacks."""

    def __init__(self, mail: Mail, settings: SmtpSettings) -> None:
        super().__init__(mail)
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        tls_context = ssl.create_default_context(cafile=settings.ca_file)
        host = (
            smtplib.SMTP_SSL(
                settings.host, settings.port, timeout=settings.timeout_seconds, context=tls_context
            )
            if settings.security == "tls"
            else smtplib.SMTP(settings.host, settings.port, timeout=settings.timeout_seconds)
        )
        try:
            if settings.security == "starttls":
                host.starttls(context=tls_context)
            if settings.username and settings.password:
                host.login(settings.username, settings.password.get_secret_value())
        except OSError:
            host.close()
            raise
        return host


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send_mail(self, mail: OutgoingMail) -> None:
        try:
            self.deliver_mail(mail)
        except OSError as error:
            # The text of an SMTP error quotes the recipient, so only its type is logged.
            logger.error("SMTP delivery failed with %s.", type(error).__name__)
            if not is_unknown_recipient(error):
                raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed.") from None

    def deliver_mail(self, mail: OutgoingMail) -> None:
        message = Message(
            subject=mail.subject,
            sender=self.settings.sender,
            recipients=[mail.recipient],
            body=mail.text,
            html=mail.html,
        )
        with VerifiedConnection(current_app.extensions["mail"], self.settings) as connection:
            connection.send(message)


def is_unknown_recipient(error: OSError) -> bool:
    """Such an error is not reported, so that the response is the same for any address."""
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        status >= MIN_PERMANENT_FAILURE_STATUS for status, _ in error.recipients.values()
    )
