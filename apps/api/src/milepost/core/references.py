"""Short references, such as 7KQ2-M9XD, that a client quotes to staff."""

from uuid import UUID

# Without 0, 1, I, L, O and U, which are confused when read aloud or copied by hand.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"


def build_reference(random_id: UUID) -> str:
    characters = "".join(
        REFERENCE_ALPHABET[byte % len(REFERENCE_ALPHABET)] for byte in random_id.bytes[-8:]
    )
    return f"{characters[:4]}-{characters[4:]}"
