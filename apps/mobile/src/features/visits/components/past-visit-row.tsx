import type { ReactElement } from "react";

import type { AppointmentRead } from "@/shared/api/generated";
import { ListRow } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

import { VISIT_ICONS } from "../lib/visit-kinds";
import { StatusBadge } from "./status-badge";

interface PastVisitRowProps {
  visit: AppointmentRead;
  title: string;
}

export function PastVisitRow({ visit, title }: PastVisitRowProps): ReactElement {
  const { formatInstant } = useFormatters();
  const { center, kind, startsAt, status } = visit;
  return (
    <ListRow
      icon={VISIT_ICONS[kind]}
      title={title}
      subtitle={`${formatInstant(startsAt, "medium", center.timeZone)} · ${center.name}`}
      trailing={<StatusBadge status={status} />}
    />
  );
}
