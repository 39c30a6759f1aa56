import email
import email.policy
import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.gunicorn_server import reserve_closed_port
from dev.in_memory_mailer import extract_code
from nozzlebook.auth.mailer import SmtpMailer
from nozzlebook.settings import SmtpSettings
from tests.support.backend import EMAIL
from tests.support.helpers import call_repeatedly, get_error


class Mailbox:
    def __init__(self):
        self.messages = []
        self.logins = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def authenticate_client(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append(tuple(credentials))
        return AuthResult(success=True)

    def get_last_body(self, subtype):
        return self.messages[-1].get_body([subtype]).get_content()


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture
def ca_file(authority):
    with authority.cert_pem.tempfile() as path:
        yield path


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def start_smtp_server(mailbox, authority):
    with ExitStack() as stack:

        def start_server(security, certificate_host="127.0.0.1"):
            context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
            authority.issue_cert(certificate_host).configure_cert(context)
            with reserve_closed_port() as port:
                controller = Controller(
                    mailbox,
                    hostname="127.0.0.1",
                    port=port,
                    ready_timeout=30,
                    authenticator=mailbox.authenticate_client,
                    ssl_context=context if security == "tls" else None,
                    tls_context=context if security == "starttls" else None,
                )
            controller.start()
            stack.callback(controller.stop)
            return port

        yield start_server


@pytest.fixture
def connect_backend(start_backend):
    def connect_to_port(port, security="none", **options):
        settings = SmtpSettings(
            host="127.0.0.1", port=port, security=security, sender="codes@example.com", **options
        )
        return start_backend(mailer=SmtpMailer(settings))

    return connect_to_port


@pytest.mark.parametrize("security", ["none", "starttls", "tls"])
def test_the_delivered_code_signs_in(
    connect_backend, start_smtp_server, mailbox, ca_file, security
):
    backend = connect_backend(start_smtp_server(security), security, ca_file=ca_file)

    backend.request_code()

    assert backend.verify_code(extract_code(mailbox.get_last_body("plain"))).status_code == 200


def test_the_html_part_has_the_code_of_the_text_part(connect_backend, start_smtp_server, mailbox):
    connect_backend(start_smtp_server("none")).request_code()

    assert f">{extract_code(mailbox.get_last_body('plain'))}<" in mailbox.get_last_body("html")


def test_the_credentials_are_sent(connect_backend, start_smtp_server, mailbox, ca_file):
    port = start_smtp_server("starttls")

    connect_backend(port, "starttls", ca_file=ca_file, username="a", password="b").request_code()

    assert mailbox.logins == [(b"a", b"b")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_an_untrusted_certificate_is_refused(connect_backend, start_smtp_server, security):
    backend = connect_backend(start_smtp_server(security), security)

    assert get_error(backend.request_code()) == (503, "mail_unavailable")


def test_a_certificate_of_another_host_is_refused(connect_backend, start_smtp_server, ca_file):
    port = start_smtp_server("starttls", certificate_host="mail.example.com")

    response = connect_backend(port, "starttls", ca_file=ca_file).request_code()

    assert get_error(response) == (503, "mail_unavailable")


def test_a_server_without_starttls_is_refused(connect_backend, start_smtp_server):
    backend = connect_backend(start_smtp_server("none"), "starttls")

    assert get_error(backend.request_code()) == (503, "mail_unavailable")


def test_an_unresponsive_server_times_out(connect_backend):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        backend = connect_backend(listener.getsockname()[1], timeout_seconds=0.1)

        assert get_error(backend.request_code()) == (503, "mail_unavailable")


@pytest.mark.parametrize(("reply", "expected_status"), [("550 Unknown", 200), ("451 Later", 503)])
def test_only_a_temporary_refusal_of_the_recipient_is_reported(
    connect_backend, start_smtp_server, mailbox, reply, expected_status
):
    mailbox.recipient_reply = reply

    assert connect_backend(start_smtp_server("none")).request_code().status_code == expected_status


def test_a_refused_recipient_is_not_logged(connect_backend, start_smtp_server, mailbox, caplog):
    mailbox.recipient_reply = f"550 {EMAIL} is unknown"

    connect_backend(start_smtp_server("none")).request_code()

    assert caplog.messages == ["SMTP delivery failed with SMTPRecipientsRefused."]


@pytest.mark.parametrize("address", ["maker@würfel.example.com", "jörg@example.com"])
def test_an_international_address_causes_no_server_error(
    connect_backend, start_smtp_server, address
):
    assert connect_backend(start_smtp_server("none")).request_code(address).status_code < 500


def test_an_outage_keeps_the_previous_code_valid(backend, connect_backend, closed_port):
    code = backend.receive_code()

    connect_backend(closed_port).request_code()

    assert backend.verify_code(code).status_code == 200


def test_an_outage_does_not_use_up_the_requests_of_an_address(connect_backend, closed_port):
    responses = call_repeatedly(6, connect_backend(closed_port).request_code)

    assert get_error(responses[-1]) == (503, "mail_unavailable")
