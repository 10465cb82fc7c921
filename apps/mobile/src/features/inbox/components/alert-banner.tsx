import type { ReactNode } from "react";

import type { InboxItem } from "@/shared/api/generated";
import { Banner } from "@/shared/components";

import { getAppearance, hasEnded, openItemDetail } from "../lib/inbox-items";

const MAX_MESSAGE_LENGTH = 90;

function truncateMessage(body: string): string {
  const characters = Array.from(body.replace(/\s+/g, " "));
  if (characters.length <= MAX_MESSAGE_LENGTH) return characters.join("");
  const start = characters.slice(0, MAX_MESSAGE_LENGTH).join("");
  return `${start.replace(/ \S*$/, "")}…`;
}

/** One banner per alert. A cached alert can have expired since it was fetched, and is left out. */
export function AlertBanner({ alerts }: { alerts: readonly InboxItem[] }): ReactNode {
  return alerts
    .filter((alert) => !hasEnded(alert))
    .map((alert) => (
      <Banner
        key={alert.id}
        {...getAppearance(alert)}
        title={alert.title}
        message={truncateMessage(alert.body)}
        onPress={() => openItemDetail(alert)}
      />
    ));
}
