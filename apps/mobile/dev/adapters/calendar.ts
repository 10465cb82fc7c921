import type { Calendar } from "@/shared/adapters/calendar";

import { previewFileSharing } from "./file-sharing";

function formatTimestamp(date: Date): string {
  return date.toISOString().replace(/[-:]|\.\d+/g, "");
}

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, "\\$&");
}

/** Saves the event as an iCalendar download. */
export const previewCalendar: Calendar = {
  async addEvent({ title, location, startDate, endDate }) {
    const lines = [
      "BEGIN:VCALENDAR",
      "VERSION:2.0",
      "PRODID:Milepost",
      "BEGIN:VEVENT",
      `UID:${startDate.getTime()}@example.com`,
      `DTSTAMP:${formatTimestamp(new Date())}`,
      `DTSTART:${formatTimestamp(startDate)}`,
      `DTEND:${formatTimestamp(endDate)}`,
      `SUMMARY:${escapeText(title)}`,
      `LOCATION:${escapeText(location)}`,
      "END:VEVENT",
      "END:VCALENDAR",
    ];
    const content = new TextEncoder().encode(lines.join("\r\n"));
    await previewFileSharing.share({ fileName: "event.ics", mimeType: "text/calendar", content });
    return "closed";
  },
};
