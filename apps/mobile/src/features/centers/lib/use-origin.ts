import { useEffect, useState } from "react";

import {
  openSettingsIfLocationBlocked,
  type Origin,
  type OriginFailure,
  type OriginRequest,
  resolveOrigin,
} from "./origin";
import { parseZipCode } from "./zip-codes";

export interface OriginSearch {
  zipCodeText: string;
  /** The last origin found; it outlives a failed or unfinished search. */
  origin?: Origin;
  failure?: OriginFailure;
  isLocatingDevice: boolean;
  changeZipCodeText: (text: string) => void;
  locateDevice: () => void;
}

type Outcome = { request?: OriginRequest; origin?: Origin; failure?: OriginFailure };

/** Starts from `initialZipCode`, or else from the device position. The latest request wins. */
export function useOrigin(initialZipCode = ""): OriginSearch {
  const [zipCodeText, setZipCodeText] = useState(initialZipCode);
  const [request, setRequest] = useState<OriginRequest>(() => {
    const zipCode = parseZipCode(initialZipCode);
    return zipCode ? { source: "zipCode", zipCode } : { source: "device" };
  });
  const [outcome, setOutcome] = useState<Outcome>({});

  useEffect(() => {
    let isCurrent = true;
    void resolveOrigin(request).then(({ origin, failure }) => {
      if (isCurrent)
        setOutcome((previous) => ({ request, failure, origin: origin ?? previous.origin }));
    });
    return () => {
      isCurrent = false;
    };
  }, [request]);

  const isSettled = outcome.request === request;
  const isZipCodeEdited = request.source === "zipCode" && parseZipCode(zipCodeText) === null;
  return {
    zipCodeText,
    origin: outcome.origin,
    failure: isSettled && !isZipCodeEdited ? outcome.failure : undefined,
    isLocatingDevice: !isSettled && request.source === "device",
    changeZipCodeText: (text) => {
      setZipCodeText(text);
      const zipCode = parseZipCode(text);
      if (zipCode) setRequest({ source: "zipCode", zipCode });
    },
    locateDevice: () => {
      void openSettingsIfLocationBlocked();
      setZipCodeText("");
      setRequest({ source: "device" });
    },
  };
}
