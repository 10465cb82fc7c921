"""Settings of the garbage collector and the allocator for a long-running server process."""

import ctypes
import gc
import platform

# Python's default of 700 starts a collection every few requests.
GC_ALLOCATION_THRESHOLD = 10_000
# The parameter's number in glibc's malloc.h.
M_MMAP_THRESHOLD = -3
LARGE_BUFFER_BYTES = 1024 * 1024


def tune_garbage_collector() -> None:
    # Otherwise each full collection walks every imported module and stalls all requests.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def release_large_buffers_on_free() -> None:
    """By default, glibc keeps freed S3 parts and Argon2 buffers resident in each thread's arena."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, LARGE_BUFFER_BYTES)
