import asyncio
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from zxcvbn import zxcvbn

from milepost.auth.errors import WeakPasswordError

MIN_STRENGTH_SCORE = 2
SCORED_PREFIX_LENGTH = 32
"""zxcvbn's run time grows steeply with length, and it holds the GIL."""

# OWASP's Argon2id parameters.
PASSWORD_HASHER = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])
# One thread bounds the memory and CPU that a burst of sign-ins takes from other requests.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password")


async def hash_new_password(password: str) -> str:
    """Hash `password`, or raise `WeakPasswordError` if it is a common one."""

    def score_and_hash() -> str:
        if zxcvbn(password[:SCORED_PREFIX_LENGTH])["score"] < MIN_STRENGTH_SCORE:
            raise WeakPasswordError
        return PASSWORD_HASHER.hash(password)

    return await asyncio.wrap_future(HASHING_EXECUTOR.submit(score_and_hash))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take as long without a `password_hash`, so that timing reveals no client."""

    def verify() -> bool:
        if password_hash is None:
            PASSWORD_HASHER.hash(password)
            return False
        return PASSWORD_HASHER.verify(password, password_hash)

    return await asyncio.wrap_future(HASHING_EXECUTOR.submit(verify))
