import { isFuture } from "date-fns/isFuture";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Megaphone from "lucide-react-native/icons/megaphone";
import Siren from "lucide-react-native/icons/siren";
import User from "lucide-react-native/icons/user";
import Wallet from "lucide-react-native/icons/wallet";

import type { InboxItem } from "@/shared/api/generated";
import type { IconComponent, Tone } from "@/shared/components";

interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

const APPEARANCES = {
  emergency_alert: { icon: Siren, tone: "danger" },
  service_alert: { icon: Megaphone, tone: "warning" },
  billing: { icon: Wallet, tone: "primary" },
  appointments: { icon: CalendarDays, tone: "primary" },
  account: { icon: User, tone: "primary" },
} satisfies Record<string, Appearance>;

export function hasEnded({ expiresAt }: InboxItem): boolean {
  return expiresAt !== null && !isFuture(expiresAt);
}

export function getAppearance(item: InboxItem): Appearance {
  const appearance = APPEARANCES[item.category ?? item.kind];
  return hasEnded(item) ? { ...appearance, tone: "neutral" } : appearance;
}

export function getFirstParagraph({ body }: InboxItem): string {
  return body.split("\n\n", 1).join("");
}

/** Whether the row shows all of `item`, so that pressing it can skip the detail for its link. */
export function hasDirectLink(item: InboxItem): boolean {
  return item.link !== null && getFirstParagraph(item) === item.body;
}

export function openItemDetail({ id }: InboxItem): void {
  router.navigate({ pathname: "/inbox/[itemId]", params: { itemId: id } });
}
