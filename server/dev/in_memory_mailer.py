import re

from nozzlebook.auth.mailer import OutgoingMail


class InMemoryMailer:
    """Prints each mail and keeps it."""

    def __init__(self) -> None:
        self.sent_mails: list[OutgoingMail] = []

    def send_mail(self, mail: OutgoingMail) -> None:
        self.sent_mails.append(mail)
        print(f"Mail to {mail.recipient}: {mail.text.splitlines()[0]}", flush=True)

    def find_last_mail(self, recipient: str | None = None) -> OutgoingMail | None:
        mails = (mail for mail in reversed(self.sent_mails) if recipient in (None, mail.recipient))
        return next(mails, None)


def extract_code(mail_text: str) -> str:
    code: str = re.findall(r"\b[0-9]{6}\b", mail_text)[0]
    return code
