import { useTranslation } from "react-i18next";

import {
  api,
  type CategoryPreference,
  type Channel,
  type PreferencesRead,
} from "@/shared/api/generated";
import { useConfirm, useToast } from "@/shared/components";
import { formatPhone } from "@/shared/lib/phone";

import { useRequestPushPermissionMutation } from "./push-api";

type ToggleChannel = (preference: CategoryPreference, channel: Channel) => Promise<void>;

const { useUpdatePreferencesMutation } = api.enhanceEndpoints({
  endpoints: {
    updatePreferences: {
      async onQueryStarted({ preferencesUpdate }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          api.util.updateQueryData("getPreferences", undefined, ({ items }) => {
            for (const { category, channels } of preferencesUpdate.items) {
              const item = items.find((candidate) => candidate.category === category);
              if (item) item.channels = channels;
            }
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
    },
  },
});

/** Returns a function that saves one switch, after asking for any consent or permission it needs. */
export function useChannelToggle({ phone, consentedChannels }: PreferencesRead): ToggleChannel {
  const { t } = useTranslation("inbox");
  const confirm = useConfirm();
  const toast = useToast();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const [requestPushPermission] = useRequestPushPermissionMutation();

  async function confirmConsent(channel: Channel): Promise<boolean> {
    if (channel === "push" || channel === "email") return true;
    if (consentedChannels.includes(channel)) return true;
    return confirm({
      title: t(`preferences.consent.${channel}.title`),
      message: t(`preferences.consent.${channel}.message`, { phone: formatPhone(phone ?? "") }),
      confirmLabel: t("preferences.consent.confirm"),
    });
  }

  return async ({ category, channels }, channel) => {
    const isEnabling = !channels.includes(channel);
    if (isEnabling && !(await confirmConsent(channel))) return;
    if (isEnabling && channel === "push") void requestPushPermission(undefined);

    const nextChannels = isEnabling
      ? [...channels, channel]
      : channels.filter((candidate) => candidate !== channel);
    const { error } = await updatePreferences({
      preferencesUpdate: { items: [{ category, channels: nextChannels }] },
    });
    if (error) toast.showRequestError(error);
  };
}
