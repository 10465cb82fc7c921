import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { getErrorCode } from "@/shared/api/errors";
import type { SubmitResult } from "@/shared/forms";

import { Reauthentication } from "./reauthentication";

export type SendSensitive = (sendRequest: () => SubmitResult) => SubmitResult;

interface ReauthenticationGateProps {
  children: (sendSensitive: SendSensitive) => ReactNode;
}

/**
 * When the server wants a fresh sign-in, asks for it and sends the request again. `children` stay
 * mounted meanwhile, so their form keeps its input and receives the final result.
 */
export function ReauthenticationGate({ children }: ReauthenticationGateProps): ReactElement {
  const [prompt, setPrompt] = useState<{ resolve: (isConfirmed: boolean) => void } | null>(null);

  const sendSensitive: SendSensitive = async (sendRequest) => {
    const result = await sendRequest();
    if (getErrorCode(result.error) !== "reauthentication_required") return result;

    const isConfirmed = await new Promise<boolean>((resolve) => setPrompt({ resolve }));
    setPrompt(null);
    return isConfirmed ? sendRequest() : result;
  };

  return (
    <>
      <View style={{ flex: 1, display: prompt ? "none" : "flex" }}>{children(sendSensitive)}</View>
      {prompt && (
        <Reauthentication
          onConfirmed={() => prompt.resolve(true)}
          onCancel={() => prompt.resolve(false)}
        />
      )}
    </>
  );
}
