"""Runs PDF and image rendering outside the API process.

In a thread, rendering would hold the GIL for seconds and leave its memory resident.
"""

from collections.abc import Callable
from typing import TypeVar

from anyio import CapacityLimiter, to_process

ArgumentT = TypeVar("ArgumentT")
ResultT = TypeVar("ResultT")

# AnyIO starts a process only if none is idle, so each API process has at most one helper.
HELPER_LIMITER = CapacityLimiter(1)


async def run_in_helper_process(
    function: Callable[[ArgumentT], ResultT], argument: ArgumentT
) -> ResultT:
    """`function` must be at module level, and `argument` and the result must be picklable."""
    return await to_process.run_sync(function, argument, limiter=HELPER_LIMITER)
