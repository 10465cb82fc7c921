import { goBack, useToast } from "@/shared/components";
import type { SubmitResult } from "@/shared/forms";

/** Returns a function that awaits `request` and, if it succeeds, shows `message` and goes back. */
export function useFinishEdit(): (request: SubmitResult, message: string) => SubmitResult {
  const toast = useToast();

  return async (request, message) => {
    const result = await request;
    if (!result.error) {
      toast.showSuccess(message);
      goBack();
    }
    return result;
  };
}
