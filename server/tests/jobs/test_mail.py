import smtplib
import ssl
from email.message import EmailMessage

import pytest
from pydantic import ValidationError

from karvan.jobs.mail import send_mail
from karvan.settings import ServerSettings

TLS_MODES = [("smtp", "starttls"), ("smtps", "implicit")]


def send_with_credentials(scheme, server):
    message = EmailMessage()
    message["From"], message["To"] = "karvan@example.com", "office@example.com"
    send_mail(message, smtp_url=f"{scheme}://user%40example.com:p%2Fss@{server.address}")


@pytest.mark.parametrize(("scheme", "tls_mode"), TLS_MODES)
def test_mail_is_sent_with_credentials_over_tls(
    start_smtp_server, certificate_path, monkeypatch, scheme, tls_mode
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    server = start_smtp_server(tls_mode)

    send_with_credentials(scheme, server)

    assert (server.credentials, len(server.messages)) == ([["user@example.com", "p/ss"]], 1)


@pytest.mark.parametrize(("scheme", "tls_mode"), TLS_MODES)
def test_untrusted_certificate_is_refused(start_smtp_server, scheme, tls_mode):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_with_credentials(scheme, start_smtp_server(tls_mode))


def test_credentials_are_not_sent_without_tls(smtp_server):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_with_credentials("smtp", smtp_server)

    assert smtp_server.credentials == []


@pytest.mark.parametrize("url", ["http://localhost", "smtp://", "smtp://user:hunter2/x@localhost"])
def test_malformed_smtp_url_is_refused_without_quoting_it(server_settings, url):
    with pytest.raises(ValidationError, match="smtp_url") as raised:
        ServerSettings(**server_settings.model_dump() | {"smtp_url": url})

    assert "hunter2" not in str(raised.value)
