import { modelName } from "expo-device";

import {
  type CodeSignIn,
  type PasswordSignIn,
  type SessionRead,
  useSignInWithPasswordMutation,
  useVerifyCodeMutation,
} from "@/shared/api/generated";
import type { SubmitResult } from "@/shared/forms";
import { useAppDispatch } from "@/shared/store/hooks";
import { startSession } from "@/shared/store/session-thunks";

interface SignIn {
  signInWithPassword: (credentials: PasswordSignIn) => SubmitResult;
  signInWithCode: (proof: CodeSignIn) => SubmitResult;
}

/** On success the session starts, and the root layout's guards leave the sign-in screens. */
export function useSignIn(): SignIn {
  const dispatch = useAppDispatch();
  const [sendPassword] = useSignInWithPasswordMutation();
  const [verifyCode] = useVerifyCodeMutation();

  async function completeSignIn(request: {
    unwrap: () => Promise<SessionRead>;
  }): Promise<{ error?: unknown }> {
    try {
      await dispatch(startSession(await request.unwrap()));
      return {};
    } catch (error) {
      return { error };
    }
  }

  return {
    signInWithPassword: (credentials) =>
      completeSignIn(sendPassword({ passwordSignIn: { ...credentials, deviceName: modelName } })),
    signInWithCode: (proof) =>
      completeSignIn(verifyCode({ codeSignIn: { ...proof, deviceName: modelName } })),
  };
}
