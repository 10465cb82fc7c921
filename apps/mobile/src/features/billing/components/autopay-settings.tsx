import DollarSign from "lucide-react-native/icons/dollar-sign";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountCaption } from "@/shared/accounts/account-caption";
import type { AutopayDetail } from "@/shared/api/generated";
import {
  Button,
  FormCheckbox,
  FormTextField,
  OfflineLine,
  Screen,
  Section,
  SwitchRow,
  Text,
} from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { useAutopayForm } from "../lib/use-autopay-form";
import { AutopayBenefits } from "./autopay-benefits";
import { AutopayStatus } from "./autopay-status";
import { CardPicker } from "./card-picker";
import { DayPicker } from "./day-picker";
import { LateRunWarning } from "./late-run-warning";

export function AutopaySettings({ autopay }: { autopay: AutopayDetail }): ReactElement {
  const { t } = useTranslation("billing");
  const isOnline = useIsOnline();
  const { form, cardChoice, isSwitchOn, hasChanges, nextRunOn, setSwitch, save } =
    useAutopayForm(autopay);

  const setUpButton = (
    <Button label={t("autopay.setUp")} isDisabled={!isOnline} onPress={() => setSwitch(true)} />
  );
  // Not pinned: they follow the authorization, so that nobody agrees to it unseen.
  const saveControls = (
    <View className="grow justify-end gap-2.5">
      <FormCheckbox control={form.control} name="isAuthorized" label={t("autopay.agree")} />
      <Button
        label={t(autopay.enabled ? "autopay.saveChanges" : "autopay.turnOn")}
        isDisabled={!isOnline}
        onPress={save}
      />
    </View>
  );
  const unsavedHint = t(autopay.enabled ? "autopay.changesNotSaved" : "autopay.notSaved");

  return (
    <Screen title={t("autopay.title")} footer={!isSwitchOn && setUpButton}>
      <AccountCaption accountId={autopay.accountId} />
      <OfflineLine message={t("autopay.offline")} />
      <AutopayStatus autopay={autopay} />
      <Section>
        <SwitchRow
          icon={Repeat}
          tone="primary"
          title={t("autopay.title")}
          subtitle={hasChanges ? unsavedHint : t("autopay.hint")}
          value={isSwitchOn}
          isDisabled={!isOnline}
          onChange={setSwitch}
        />
        {isSwitchOn && (
          <>
            <CardPicker choice={cardChoice} />
            <Controller
              control={form.control}
              name="dayOfMonth"
              render={({ field }) => (
                <DayPicker value={field.value} nextRunOn={nextRunOn} onChange={field.onChange} />
              )}
            />
          </>
        )}
      </Section>
      {nextRunOn && <LateRunWarning accountId={autopay.accountId} runOn={nextRunOn} />}
      {isSwitchOn ? (
        <>
          <FormTextField
            control={form.control}
            name="limit"
            icon={DollarSign}
            label={t("autopay.limit")}
            hint={t("autopay.limitHint")}
            inputMode="decimal"
            returnKeyType="done"
          />
          <Section title={t("autopay.authorization")}>
            <Text variant="label" tone="secondary" className="mt-1">
              {autopay.authorizationText}
            </Text>
          </Section>
          {hasChanges && saveControls}
        </>
      ) : (
        <AutopayBenefits />
      )}
    </Screen>
  );
}
