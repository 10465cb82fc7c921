import type { TFunction } from "i18next";
import { useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import type { AutopayDetail, AutopayUpdate } from "@/shared/api/generated";
import { useConfirm, useToast } from "@/shared/components";
import { createSchemaResolver } from "@/shared/forms";
import type { PlainDate } from "@/shared/lib/plain-date";

import { formatAmountText, parseAmount } from "./amount";
import { findFirstRunDate } from "./autopay-schedule";
import { useUpdateAutopayMutation } from "./billing-api";
import { type CardChoice, useCardChoice } from "./use-card-choice";

interface AutopayInput {
  dayOfMonth: number;
  limit: string;
  isAuthorized: boolean;
}

type AutopayOutput = Omit<AutopayInput, "limit"> & { limit: number };

function buildSchema(
  autopay: AutopayDetail,
  t: TFunction<"billing">,
): z.ZodType<AutopayOutput, z.ZodTypeDef, AutopayInput> {
  const bounds = { minCents: autopay.minLimitCents, maxCents: autopay.maxLimitCents };
  return z.object({
    dayOfMonth: z.number(),
    limit: z.string().transform((text, context) => {
      const { cents, error } = parseAmount(text, bounds, t);
      if (error) context.addIssue({ code: "custom", message: error });
      return cents ?? z.NEVER;
    }),
    isAuthorized: z.boolean().refine(Boolean, t("autopay.agreeRequired")),
  });
}

interface AutopayForm {
  form: UseFormReturn<AutopayInput, unknown, AutopayOutput>;
  cardChoice: CardChoice;
  isSwitchOn: boolean;
  /** Whether the settings on screen differ from the authorized ones. */
  hasChanges: boolean;
  /** When the day on screen next runs. Undefined while the switch is off. */
  nextRunOn: PlainDate | undefined;
  setSwitch: (isOn: boolean) => Promise<void>;
  save: () => Promise<void>;
}

function findNextRunDate(autopay: AutopayDetail, dayOfMonth: number): PlainDate | undefined {
  if (autopay.nextRunOn && dayOfMonth === autopay.dayOfMonth) return autopay.nextRunOn;
  return autopay.earliestRunOn ? findFirstRunDate(dayOfMonth, autopay.earliestRunOn) : undefined;
}

/** Starts from `autopay`. Switching on only opens the form: `save` records the authorization. */
export function useAutopayForm(autopay: AutopayDetail): AutopayForm {
  const { t } = useTranslation("billing");
  const confirm = useConfirm();
  const toast = useToast();
  const [updateAutopay] = useUpdateAutopayMutation();
  const cardChoice = useCardChoice(autopay.methodId);
  const [isSwitchOn, setIsSwitchOn] = useState(autopay.enabled);
  const form = useForm({
    resolver: createSchemaResolver(buildSchema(autopay, t)),
    defaultValues: {
      dayOfMonth: autopay.dayOfMonth,
      limit: formatAmountText(autopay.limitCents),
      isAuthorized: false,
    },
  });
  const selectedDay = useWatch({ control: form.control, name: "dayOfMonth" });
  const { card } = cardChoice;
  const { dayOfMonth: isDayChanged, limit: isLimitChanged } = form.formState.dirtyFields;
  const isCardChanged = card !== undefined && card.id !== autopay.methodId;

  async function sendUpdate(update: Omit<AutopayUpdate, "accountId">): Promise<void> {
    const { error } = await updateAutopay({
      autopayUpdate: { accountId: autopay.accountId, ...update },
    });
    if (error) toast.showRequestError(error);
    else toast.showSuccess(t(update.enabled ? "autopay.saved" : "autopay.turnedOff"));
  }

  async function setSwitch(isOn: boolean): Promise<void> {
    if (!autopay.enabled) {
      setIsSwitchOn(isOn);
      return;
    }
    const isConfirmed = await confirm({
      title: t("autopay.turnOffTitle"),
      message: t("autopay.turnOffMessage"),
      confirmLabel: t("autopay.turnOff"),
      isDestructive: true,
    });
    if (isConfirmed) await sendUpdate({ enabled: false, dayOfMonth: autopay.dayOfMonth });
  }

  const save = form.handleSubmit(({ dayOfMonth, limit }) =>
    sendUpdate({ enabled: true, methodId: card?.id, dayOfMonth, limitCents: limit }),
  );

  return {
    form,
    cardChoice,
    isSwitchOn,
    hasChanges:
      isSwitchOn && [!autopay.enabled, isDayChanged, isLimitChanged, isCardChanged].some(Boolean),
    nextRunOn: isSwitchOn ? findNextRunDate(autopay, selectedDay) : undefined,
    setSwitch,
    save,
  };
}
