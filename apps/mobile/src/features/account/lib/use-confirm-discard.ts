import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type Control, type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/shared/components";

/** Asks before the screen closes on unsaved input. A submission may close it without asking. */
export function useConfirmDiscard<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): void {
  const { t } = useTranslation("account");
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    void confirm({
      title: t("discard.title"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
