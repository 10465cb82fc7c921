import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";

import { showSystemScreen } from "@/shared/lib/system-screens";

export interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
}

export interface Calendar {
  /** Opens the system's event form. Android reports "closed" whether or not it was saved. */
  addEvent: (event: CalendarEvent) => Promise<"saved" | "closed" | "denied">;
}

const FIRST_IOS_WITHOUT_PERMISSION = 17;

export const deviceCalendar: Calendar = {
  async addEvent(event) {
    const needsPermission =
      Platform.OS === "ios" && Number.parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return "denied";

    const { action } = await showSystemScreen(() => createEventInCalendarAsync(event));
    return action === CalendarDialogResultActions.saved ? "saved" : "closed";
  },
};
