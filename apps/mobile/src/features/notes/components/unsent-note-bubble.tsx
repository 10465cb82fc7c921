import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Refusal } from "@/shared/api/errors";
import type { NoteCreate } from "@/shared/api/generated";
import { Badge, Button, Text, useConfirm } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import type { UnsentNote } from "../lib/thread";
import { useNoteDraft } from "../lib/use-note-draft";
import { NoteBubble } from "./note-bubble";

interface RefusalActionsProps {
  note: NoteCreate;
  refusal: Refusal;
  onRemove: () => void;
}

function RefusalActions({ note, refusal, onRemove }: RefusalActionsProps): ReactElement {
  const { t } = useTranslation(["notes", "common"]);
  const confirm = useConfirm();
  const [draft, setDraft] = useNoteDraft(note.accountId);

  function moveToComposer(): void {
    setDraft([note.body, draft].filter(Boolean).join("\n\n"));
    onRemove();
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <View className="max-w-full items-end gap-1.5">
      <Badge tone="danger" icon={CircleAlert} label={t("notSent")} />
      <Text role="alert" variant="label" tone="danger" className="text-right">
        {refusal.fields?.body ?? refusal.message}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          size="sm"
          variant="text"
          label={t("common:actions.delete")}
          onPress={confirmRemoval}
        />
        <Button
          size="sm"
          variant="secondary"
          label={t("common:actions.edit")}
          onPress={moveToComposer}
        />
      </View>
    </View>
  );
}

interface UnsentNoteBubbleProps {
  item: UnsentNote;
  onRemove: (id: string) => void;
}

export function UnsentNoteBubble({ item, onRemove }: UnsentNoteBubbleProps): ReactElement {
  const { t } = useTranslation("notes");
  const isOnline = useIsOnline();
  const note = item.args.noteCreate;

  return (
    <NoteBubble body={note.body}>
      {item.refusal ? (
        <RefusalActions note={note} refusal={item.refusal} onRemove={() => onRemove(item.id)} />
      ) : (
        <Badge
          icon={Clock}
          tone={isOnline ? "neutral" : "warning"}
          label={t(isOnline ? "sending" : "queued")}
        />
      )}
    </NoteBubble>
  );
}
