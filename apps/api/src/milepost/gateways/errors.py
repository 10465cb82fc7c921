class GatewayUnavailableError(Exception):
    """The outcome of the call is unknown. Retry it with the same idempotency key."""


class GatewayRejectedError(Exception):
    """The gateway refused the call and did nothing. A retry gets the same refusal."""


class GatewayNotFoundError(GatewayRejectedError):
    """The gateway has no resource with the requested identifier."""
