import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Unplug from "lucide-react-native/icons/unplug";
import Wrench from "lucide-react-native/icons/wrench";

import type { ProgramType, VisitKind } from "@/shared/api/generated";
import type { IconComponent } from "@/shared/components";

export interface VisitType {
  kind: VisitKind;
  programType: ProgramType;
}

export const VISIT_ICONS: Record<VisitKind, IconComponent> = {
  install: CalendarCheck,
  calibration: Wrench,
  removal: Unplug,
};

/** The translation key of a visit's name. Each program words its first visit differently. */
export function getVisitNameKey({
  kind,
  programType,
}: VisitType): ProgramType | Exclude<VisitKind, "install"> {
  return kind === "install" ? programType : kind;
}
