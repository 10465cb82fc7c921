import { useEffect, useEffectEvent, useState } from "react";

import { useAdapters } from "@/shared/adapters/adapters";
import type { FileSource, PickResult } from "@/shared/adapters/file-picker";
import { useAppDispatch } from "@/shared/store/hooks";

import { queueUpload, type UploadTarget } from "./pending-uploads";
import { pickFile, takeInterruptedTarget } from "./pick-file";
import { type FileProblem, type PreparedFile, prepareFile } from "./prepare-file";
import { useSendUpload } from "./use-pending-uploads";

export type UploadStep = { target: UploadTarget } & (
  | { name: "source"; problem?: FileProblem | "cameraDenied" }
  | { name: "preparing" }
  | { name: "preview"; file: PreparedFile }
);

export interface UploadFlow {
  step: UploadStep | null;
  start: (target: UploadTarget) => void;
  close: () => void;
  pick: (target: UploadTarget, source: FileSource) => Promise<void>;
  confirm: (target: UploadTarget, file: PreparedFile) => Promise<void>;
}

/** The steps from choosing a source to starting the upload, which `UploadSheet` draws. */
export function useUploadFlow(accountId: string): UploadFlow {
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
  const send = useSendUpload();
  const [step, setStep] = useState<UploadStep | null>(null);

  async function receivePick(target: UploadTarget, pendingResult: Promise<PickResult>) {
    try {
      const result = await pendingResult;
      if (result.status !== "picked") {
        const problem = result.status === "denied" ? "cameraDenied" : undefined;
        setStep({ name: "source", target, problem });
        return;
      }
      setStep({ name: "preparing", target });
      const prepared = await prepareFile(result.uri, adapters);
      setStep(
        "file" in prepared
          ? { name: "preview", target, file: prepared.file }
          : { name: "source", target, problem: prepared.problem },
      );
    } catch {
      setStep({ name: "source", target, problem: "unreadable" });
    }
  }

  const recoverPick = useEffectEvent((pickAccountId: string) => {
    const target = dispatch(takeInterruptedTarget(pickAccountId));
    if (target) void receivePick(target, adapters.filePicker.recoverPick());
  });
  useEffect(() => recoverPick(accountId), [accountId]);

  return {
    step,
    start: (target) => setStep({ name: "source", target }),
    close: () => setStep(null),
    pick: (target, source) => receivePick(target, dispatch(pickFile(target, source))),
    async confirm(target, file) {
      try {
        void send(await dispatch(queueUpload(target, file)));
        setStep(null);
      } catch {
        setStep({ name: "source", target, problem: "notSaved" });
      }
    },
  };
}
