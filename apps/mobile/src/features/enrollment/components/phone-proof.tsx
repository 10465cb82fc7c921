import type { ReactElement } from "react";

import type { SendSensitive } from "@/features/account";
import { CodeForm } from "@/features/auth";
import { useChangeContactMutation, useRequestCodeMutation } from "@/shared/api/generated";

interface PhoneProofProps {
  phone: string;
  sendSensitive: SendSensitive;
  onProved: () => void;
}

/** Asks for the code that was sent to `phone`, and makes `phone` the user's number. */
export function PhoneProof({ phone, sendSensitive, onProved }: PhoneProofProps): ReactElement {
  const [requestCode] = useRequestCodeMutation();
  const [changeContact] = useChangeContactMutation();

  async function submitCode(code: string): Promise<{ error?: unknown }> {
    const result = await sendSensitive(() => changeContact({ contactProof: { phone, code } }));
    if (!result.error) onProved();
    return result;
  }

  return (
    <CodeForm
      destination={phone}
      onSubmit={submitCode}
      onResend={() => requestCode({ contact: { phone } })}
    />
  );
}
