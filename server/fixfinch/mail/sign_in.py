"""The mail that carries a sign-in code."""

import tomllib
from datetime import timedelta
from importlib.resources import files

from fixfinch.mail.languages import choose_language
from fixfinch.mail.mailer import Mail

TRANSLATIONS = tomllib.loads(files("fixfinch.mail").joinpath("sign_in.toml").read_text("utf-8"))


def create_sign_in_mail(email: str, code: str, lifetime: timedelta, accept_language: str) -> Mail:
    messages = TRANSLATIONS[choose_language(accept_language, TRANSLATIONS)]
    expiry = messages["expiry"].format(minutes=lifetime // timedelta(minutes=1))
    # The code has a line to itself, where mail apps detect it for autofill.
    paragraphs = [messages["instruction"], code, expiry, messages["unrequested"]]
    return Mail(recipient=email, subject=messages["subject"], body="\n\n".join(paragraphs))
