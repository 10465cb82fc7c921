import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError, haptics, IconButton, Text, TextField } from "@/shared/components";

import { countNoteCharacters, MAX_NOTE_LENGTH } from "../lib/note-length";
import { useNoteDraft } from "../lib/use-note-draft";

const COUNTER_MIN_LENGTH = 800;

interface NoteComposerProps {
  accountId: string;
  onSend: (body: string) => void;
}

/** Holds the draft itself, so that typing does not render the thread again. */
export function NoteComposer({ accountId, onSend }: NoteComposerProps): ReactElement {
  const { t } = useTranslation("notes");
  const [text, setText] = useNoteDraft(accountId);
  const length = countNoteCharacters(text);
  const excessLength = length - MAX_NOTE_LENGTH;

  function sendNote(): void {
    haptics.playSelection();
    onSend(text.trim());
    setText("");
  }

  return (
    <View className="gap-1.5">
      {excessLength > 0 && <FieldError message={t("composer.tooLong", { count: excessLength })} />}
      {excessLength <= 0 && length >= COUNTER_MIN_LENGTH && (
        <Text variant="label" tone="secondary">
          {t("composer.length", { length, maxLength: MAX_NOTE_LENGTH })}
        </Text>
      )}
      <View className="flex-row items-end gap-2.5">
        <View className="flex-1">
          <TextField
            label={t("composer.label")}
            placeholder={t("composer.label")}
            isLabelHidden
            multiline
            numberOfLines={text === "" ? 1 : undefined}
            value={text}
            onChangeText={setText}
          />
        </View>
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t("composer.send")}
          isDisabled={length === 0 || excessLength > 0}
          onPress={sendNote}
        />
      </View>
    </View>
  );
}
