import { isThisYear } from "date-fns/isThisYear";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { NoteRead } from "@/shared/api/generated";
import { Text } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

import { NoteBubble } from "./note-bubble";

export function SentNoteBubble({ note }: { note: NoteRead }): ReactElement {
  const { t } = useTranslation("notes");
  const { formatInstant } = useFormatters();
  const isFromStaff = note.author === "staff";
  const time = formatInstant(note.createdAt, isThisYear(note.createdAt) ? "dateTime" : "medium");

  return (
    <NoteBubble body={note.body} isFromStaff={isFromStaff}>
      <Text variant="label" tone="secondary">
        {isFromStaff ? `${t("staff")} · ${time}` : time}
      </Text>
    </NoteBubble>
  );
}
