import asyncio
import logging
import smtplib
import ssl
from collections.abc import Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from html import escape
from pathlib import Path
from string import Template
from typing import Annotated
from urllib.parse import unquote

from fastapi import Depends

from app.errors import ApiError
from app.logs import summarize_exception
from app.settings import AppSettings, Settings

# Shorter than the app's 15 s request timeout, so that the user learns the cause.
SMTP_TIMEOUT_SECONDS = 10
SUBMISSION_PORT = 587
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")
HTML_TEMPLATE = Template((Path(__file__).parent / "templates" / "mail.html").read_text("utf-8"))

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    """A message with one link. Every field is plain text."""

    recipient: str
    subject: str
    introduction: str
    link_label: str
    link_url: str
    closing: str


def build_message(mail: Mail, settings: Settings) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = mail.recipient
    # The subject can quote a name with line breaks, which a header cannot hold.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(
        f"{mail.introduction}\n\n{mail.link_label}:\n{mail.link_url}\n\n{mail.closing}\n",
        cte="quoted-printable",
    )
    html = HTML_TEMPLATE.substitute({name: escape(value) for name, value in vars(mail).items()})
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message


@dataclass(frozen=True)
class Mailer:
    """Sends by implicit TLS for `smtps://`, and by STARTTLS for `smtp://`.

    Only a loopback relay without credentials is used unencrypted.
    """

    settings: Settings

    async def send_mails(self, mails: Sequence[Mail]) -> None:
        """Connect, authenticate and send `mails`, which may be empty."""
        try:
            await asyncio.to_thread(self.send_mails_blocking, mails)
        except smtplib.SMTPRecipientsRefused as error:
            raise ApiError(
                422,
                "recipient_refused",
                "The SMTP server refused the recipient",
                {"email": "The mail server refused this address. Check it for typos."},
            ) from error
        except OSError as error:
            logger.error("SMTP delivery failed: %s", summarize_exception(error))
            # Not a 5xx, which the app treats as being offline.
            raise ApiError(424, "mail_unavailable", "The SMTP server is unavailable") from error

    def send_mails_blocking(self, mails: Sequence[Mail]) -> None:
        url = self.settings.smtp_url
        is_local_relay = url.host in LOOPBACK_HOSTS and not url.username
        with self.open_connection() as connection:
            if url.scheme == "smtp" and not is_local_relay:
                connection.starttls(context=ssl.create_default_context())
            if url.username:
                connection.login(unquote(url.username), unquote(url.password or ""))
            for mail in mails:
                connection.send_message(build_message(mail, self.settings))

    def open_connection(self) -> smtplib.SMTP:
        url = self.settings.smtp_url
        host = str(url.host).strip("[]")
        if url.scheme == "smtps":
            return smtplib.SMTP_SSL(
                host,
                url.port or smtplib.SMTP_SSL_PORT,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        return smtplib.SMTP(host, url.port or SUBMISSION_PORT, timeout=SMTP_TIMEOUT_SECONDS)


async def get_mailer(settings: AppSettings) -> Mailer:
    return Mailer(settings)


AppMailer = Annotated[Mailer, Depends(get_mailer)]
