import type { CenterService, VisitKind } from "@/shared/api/generated";

/** The service that a center must offer to take each kind of visit. */
export const SERVICE_BY_VISIT_KIND: Record<VisitKind, CenterService> = {
  install: "install",
  calibration: "calibrate",
  removal: "remove",
};
