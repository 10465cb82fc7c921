import BellRing from "lucide-react-native/icons/bell-ring";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useErrorMessage } from "@/shared/api/errors";
import type { ReminderSettings } from "@/shared/api/generated";
import { Banner, Button, ListRow, Sheet } from "@/shared/components";

import { useVisitText } from "../lib/use-visit-text";
import { ReminderFields } from "./reminder-fields";

interface RemindersRowProps {
  value: ReminderSettings;
  /** The sheet stays open, with the choice, if the result has an `error`. */
  onSave: (value: ReminderSettings) => Promise<{ error?: unknown }> | undefined;
}

/** A summary of the reminders that opens a sheet to edit them. */
export function RemindersRow({ value, onSave }: RemindersRowProps): ReactElement {
  const { t } = useTranslation(["visits", "common"]);
  const { describeReminders } = useVisitText();
  const getErrorMessage = useErrorMessage();
  const [draft, setDraft] = useState<ReminderSettings>();
  const [error, setError] = useState<unknown>();

  function closeSheet(): void {
    setDraft(undefined);
    setError(undefined);
  }

  async function saveDraft(settings: ReminderSettings): Promise<void> {
    const result = await onSave(settings);
    if (result?.error) setError(result.error);
    else closeSheet();
  }

  return (
    <>
      <ListRow
        icon={BellRing}
        title={t("reminders.title")}
        subtitle={describeReminders(value)}
        onPress={() => {
          setDraft({
            reminderChannels: value.reminderChannels,
            reminderLeads: value.reminderLeads,
          });
        }}
      />
      {draft && (
        <Sheet isOpen title={t("reminders.title")} onClose={closeSheet}>
          <View className="gap-5">
            <ReminderFields value={draft} onChange={setDraft} />
            {error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null}
            <Button label={t("common:actions.save")} onPress={() => saveDraft(draft)} />
          </View>
        </Sheet>
      )}
    </>
  );
}
