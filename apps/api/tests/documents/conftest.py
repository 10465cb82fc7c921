from uuid import uuid4

import pytest

from dev.factories.documents import build_sample_image


@pytest.fixture
def upload(client, account):
    """`await upload(content, docType=...)` posts a file that claims to be a JPEG."""

    async def post(content=None, key=None, **fields):
        return await client.post(
            "/documents",
            headers={"Idempotency-Key": key or str(uuid4())},
            data={"accountId": str(account.id), "docType": "other", **fields},
            files={"file": ("photo.jpg", build_sample_image() if content is None else content)},
        )

    return post
