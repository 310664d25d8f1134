"""A small SMTP server on loopback."""

import ssl
import subprocess
from base64 import b64decode
from contextlib import ExitStack, suppress
from email import message_from_bytes, policy
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

import pytest


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        with suppress(OSError):
            if self.server.tls_mode == "implicit":
                self.start_tls()
            self.reader = self.request.makefile("rb")
            self.send_reply("220 ready")
            while line := self.reader.readline().decode():
                self.handle_command(*line.split())

    def finish(self):
        self.request.close()

    def handle_command(self, verb, *arguments):
        match verb.upper():
            case "EHLO":
                extension = "250-STARTTLS\r\n" if self.server.tls_mode == "starttls" else ""
                self.send_reply(f"250-localhost\r\n{extension}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready for TLS")
                self.start_tls()
                self.reader = self.request.makefile("rb")
            case "AUTH":
                self.server.credentials.append(b64decode(arguments[1]).decode().split("\0")[1:])
                self.send_reply("235 authenticated")
            case "RCPT" if any(address in arguments[0] for address in self.server.refused_recipients):
                self.send_reply("451 try again later")
            case "DATA":
                self.send_reply("354 send the message")
                content = b"".join(iter(self.reader.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
                self.send_reply("250 accepted")
            case _:
                self.send_reply("250 ok")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())


class SmtpServer(ThreadingTCPServer):
    def __init__(self, tls_mode, tls_context):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.tls_mode, self.tls_context = tls_mode, tls_context
        self.address = f"127.0.0.1:{self.server_address[1]}"
        self.messages, self.credentials, self.refused_recipients = [], [], []


@pytest.fixture(scope="session")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in key.pem beside it."""
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem "
        "-subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
def start_smtp_server(certificate_path):
    def start(tls_mode=None):
        tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        tls_context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
        server = stack.enter_context(SmtpServer(tls_mode, tls_context))
        Thread(target=server.serve_forever, args=(0.01,)).start()
        stack.callback(server.shutdown)
        return server

    with ExitStack() as stack:
        yield start


@pytest.fixture
def smtp_server(start_smtp_server):
    return start_smtp_server()
