import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/shared/adapters/adapters";
import { Button, HelpLine, useConfirm } from "@/shared/components";
import { saveAgeGateResult } from "@/shared/store/device-thunks";
import { useAppDispatch, useAppSelector } from "@/shared/store/hooks";

import { GateFrame } from "../components/gate-frame";

function AgeCheck(): ReactElement {
  const { t } = useTranslation("ageGate");
  const { ageSignal } = useAdapters();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const [isSignalMissing, setIsSignalMissing] = useState(false);

  useEffect(() => {
    void ageSignal.getAgeStatus().then((status) => {
      if (status === "unknown") setIsSignalMissing(true);
      else void dispatch(saveAgeGateResult(status === "adult"));
    });
  }, [ageSignal, dispatch]);

  async function confirmMinor(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("confirmMinor.title"),
      message: t("confirmMinor.message"),
      confirmLabel: t("confirmMinor.confirm"),
      cancelLabel: t("confirmMinor.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(saveAgeGateResult(false));
  }

  if (!isSignalMissing) return <GateFrame />;

  return (
    <GateFrame title={t("question.title")} message={t("question.message")}>
      <Button label={t("question.yes")} onPress={() => dispatch(saveAgeGateResult(true))} />
      <Button label={t("question.no")} variant="secondary" onPress={() => void confirmMinor()} />
    </GateFrame>
  );
}

export function AgeGateScreen(): ReactElement {
  const { t } = useTranslation("ageGate");
  const isBlocked = useAppSelector((state) => state.device.ageGatePassed === false);

  if (!isBlocked) return <AgeCheck />;

  return (
    <GateFrame title={t("blocked.title")} message={t("blocked.message")}>
      <HelpLine />
    </GateFrame>
  );
}
