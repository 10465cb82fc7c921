from tempfile import SpooledTemporaryFile

import pytest


async def test_file_object_is_stored_from_its_start(gateways):
    content = bytes(range(256)) * 30_000
    with SpooledTemporaryFile(max_size=1024) as file:
        file.write(content)
        await gateways.files.put("documents/a", file)

    assert await gateways.files.read("documents/a") == content


@pytest.mark.parametrize(("byte_range", "expected"), [(None, b"0123456789"), ((2, 5), b"234")])
async def test_stream_returns_the_byte_range(gateways, byte_range, expected):
    await gateways.files.put("a", b"0123456789")

    chunks = await gateways.files.stream("a", byte_range)

    assert b"".join([chunk async for chunk in chunks]) == expected


async def test_delete_is_safe_to_repeat(gateways):
    await gateways.files.put("a", b"content")

    await gateways.files.delete("a")
    await gateways.files.delete("a")

    with pytest.raises(FileNotFoundError):
        await gateways.files.stream("a")
