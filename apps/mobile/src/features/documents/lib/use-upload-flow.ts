import { useEffect, useState } from "react";

import { type Adapters, useAdapters } from "@/shared/adapters/adapters";
import type { FileSource, PickResult } from "@/shared/adapters/file-picker";
import { useAppDispatch } from "@/shared/store/hooks";

import { queueUpload, type UploadTarget } from "./pending-uploads";
import { pickFile, takeInterruptedTarget } from "./pick-file";
import { type FileProblem, type PreparedFile, prepareFile } from "./prepare-file";
import { useSendUpload } from "./use-pending-uploads";

export type UploadStep = { target: UploadTarget } & (
  | { name: "source"; problem?: FileProblem | "cameraDenied" }
  | { name: "preparing" }
  | { name: "preview"; file: PreparedFile; pickedName?: string }
);

export interface UploadFlow {
  step: UploadStep | null;
  start: (target: UploadTarget) => void;
  close: () => void;
  pick: (target: UploadTarget, source: FileSource) => Promise<void>;
  confirm: (target: UploadTarget, file: PreparedFile) => Promise<void>;
}

async function getStepAfterPick(
  target: UploadTarget,
  pendingResult: Promise<PickResult>,
  adapters: Adapters,
): Promise<UploadStep> {
  try {
    const result = await pendingResult;
    if (result.status === "canceled") return { name: "source", target };
    if (result.status === "denied") return { name: "source", target, problem: "cameraDenied" };
    const prepared = await prepareFile(result.uri, adapters);
    return "file" in prepared
      ? { name: "preview", target, file: prepared.file, pickedName: result.name }
      : { name: "source", target, problem: prepared.problem };
  } catch {
    return { name: "source", target, problem: "unreadable" };
  }
}

/** The steps from choosing a source to starting the upload, which `UploadSheet` draws. */
export function useUploadFlow(accountId: string): UploadFlow {
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
  const sendUpload = useSendUpload();
  const [step, setStep] = useState<UploadStep | null>(null);

  useEffect(() => {
    const target = dispatch(takeInterruptedTarget(accountId));
    if (!target) return;
    void getStepAfterPick(target, adapters.filePicker.recoverPick(), adapters).then(setStep);
  }, [accountId, adapters, dispatch]);

  return {
    step,
    start: (target) => setStep({ name: "source", target }),
    close: () => setStep(null),
    async pick(target, source) {
      setStep({ name: "preparing", target });
      setStep(await getStepAfterPick(target, dispatch(pickFile(target, source)), adapters));
    },
    async confirm(target, file) {
      try {
        void sendUpload(await dispatch(queueUpload(target, file)));
        setStep(null);
      } catch {
        setStep({ name: "source", target, problem: "notSaved" });
      }
    },
  };
}
