import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, HelpLine, Text, useToast } from "@/shared/components";
import type { SubmitResult } from "@/shared/forms";

// A new code cancels the last one, which may still be on its way.
const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  /** Offers the help line with the button, for a client whose code never arrives. */
  hasHelpLine?: boolean;
  onResend: () => SubmitResult;
}

export function ResendButton({ hasHelpLine = false, onResend }: ResendButtonProps): ReactElement {
  const { t } = useTranslation("auth");
  const toast = useToast();
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  // Read from the clock, because timers stop while the client is in their messages app.
  const remainingSec = Math.ceil((RESEND_DELAY_MS - Math.max(now - sentAt, 0)) / 1000);
  const isWaiting = remainingSec > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    const { error } = await onResend();
    if (error !== undefined) {
      toast.showRequestError(error);
      return;
    }
    setSentAt(Date.now());
    toast.showSuccess(t("code.resent"));
  }

  if (!isWaiting) {
    return (
      <>
        <Button variant="text" label={t("code.resend")} onPress={resendCode} />
        {hasHelpLine && <HelpLine />}
      </>
    );
  }

  return (
    <Text tone="secondary" className="py-3 text-center">
      {t("code.resendIn", { seconds: remainingSec })}
    </Text>
  );
}
