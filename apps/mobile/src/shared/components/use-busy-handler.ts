import { useRef, useState } from "react";

/** Wraps `handler` so that calls are ignored while a promise that it returned is unsettled. */
export function useBusyHandler(handler: (() => unknown) | undefined): {
  isBusy: boolean;
  runHandler: () => void;
} {
  const [isBusy, setIsBusy] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunning = useRef(false);

  function runHandler(): void {
    if (isRunning.current) return;
    const result = handler?.();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    void result.finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return { isBusy, runHandler };
}
