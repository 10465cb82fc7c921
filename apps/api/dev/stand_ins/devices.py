"""The device gateway contract."""

import secrets
from uuid import UUID

from fastapi import HTTPException, status

from dev.stand_ins.dependencies import State, create_contract_router
from milepost.gateways.devices import DeviceCode, DeviceCodeRequest

router = create_contract_router("devices")


@router.post("/unlock-codes")
async def issue_code(body: DeviceCodeRequest, state: State) -> DeviceCode:
    if body.device_serial in state.unknown_device_serials:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "unknown deviceSerial")
    code = DeviceCode(code=f"{secrets.randbelow(10**8):08d}", expires_at=body.expires_at)
    return state.device_codes.setdefault(body.reference, code)


@router.delete("/unlock-codes/{reference}", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_code(reference: UUID, state: State) -> None:
    state.revoked_code_references.add(reference)
