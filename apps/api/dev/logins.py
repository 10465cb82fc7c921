import json
from pathlib import Path
from typing import NotRequired, TypedDict


class Login(TypedDict):
    email: str
    password: str
    totpSecret: NotRequired[str]


LOGINS_PATH = Path(__file__).with_name("logins.json")
LOGINS: dict[str, Login] = json.loads(LOGINS_PATH.read_text())
CLIENT_PASSWORD = LOGINS["interlock"]["password"]
STAFF_TOTP_SECRET = LOGINS["staff"]["totpSecret"]
