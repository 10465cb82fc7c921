import json
from pathlib import Path
from typing import TypedDict


class Login(TypedDict):
    email: str
    password: str


LOGINS_PATH = Path(__file__).with_name("logins.json")
LOGINS: dict[str, Login] = json.loads(LOGINS_PATH.read_text())
CLIENT_PASSWORD = LOGINS["interlock"]["password"]
