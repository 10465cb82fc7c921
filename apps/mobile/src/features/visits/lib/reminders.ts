import { type ReminderSettings, useGetMeQuery } from "@/shared/api/generated";

export const REMINDER_CHANNELS = ["email", "sms", "voice"] as const;
export const REMINDER_LEADS = [24, 2] as const;

/** The settings of a first visit. Texts and calls start off, since they are opt-in. */
export function useDefaultReminders(): ReminderSettings {
  const { data: user } = useGetMeQuery();
  return { reminderChannels: user?.email ? ["email"] : [], reminderLeads: [...REMINDER_LEADS] };
}

/** Adds `option` to `selection` or removes it, keeping the order of `options`. */
export function toggleOption<Option>(
  options: readonly Option[],
  selection: readonly Option[],
  option: Option,
): Option[] {
  return options.filter((item) => selection.includes(item) !== (item === option));
}
