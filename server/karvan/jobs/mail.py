"""Sends mail through the server at SMTP_URL."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from urllib.parse import unquote, urlsplit

SMTP_TIMEOUT_SECONDS = 30


def send_mail(message: EmailMessage, *, smtp_url: str) -> None:
    url = urlsplit(smtp_url)
    # Port 0 selects smtplib's default: 25, or 465 with TLS.
    host, port = url.hostname or "", url.port or 0
    tls_context = ssl.create_default_context()
    if url.scheme == "smtps":
        connection: smtplib.SMTP = smtplib.SMTP_SSL(
            host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context
        )
    else:
        connection = smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    with closing(connection):
        if url.username:
            if url.scheme == "smtp":
                # Raises if the server offers no STARTTLS, so the password is never sent in clear text.
                connection.starttls(context=tls_context)
            connection.login(unquote(url.username), unquote(url.password or ""))
        connection.send_message(message)
        # The server has accepted the message. Reporting a failed QUIT would have it sent again.
        with suppress(OSError):
            connection.quit()
