import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { type AccountLink, useLinkAccountMutation } from "@/shared/api/generated";
import { useSelectedAccountId } from "@/shared/api/use-accounts";
import { FormTextField, OfflineLine, useToast } from "@/shared/components";
import { FormScreen, useRequestForm } from "@/shared/forms";

export function LinkAccountScreen(): ReactElement {
  const { t } = useTranslation(["enrollment", "common"]);
  const [linkAccount] = useLinkAccountMutation();
  const [, selectAccount] = useSelectedAccountId();
  const toast = useToast();

  async function submitLink(accountLink: AccountLink): Promise<{ error?: unknown }> {
    const { data: account, error } = await linkAccount({ accountLink });
    if (account) {
      selectAccount(account.id);
      toast.showSuccess(t("link.linked", { number: account.accountNumber }));
      if (router.canDismiss()) router.dismissAll();
      router.replace("/home");
    }
    return { error };
  }

  const requestForm = useRequestForm({
    schema: z.object({
      accountNumber: z.string().trim().min(1, t("common:validation.required")),
      licenceLast4: z.string().trim().min(4, t("link.licenceLast4Error")),
    }),
    defaultValues: { accountNumber: "", licenceLast4: "" },
    onSubmit: submitLink,
  });
  const { form, submit } = requestForm;

  return (
    <FormScreen
      title={t("link.title")}
      description={t("link.description")}
      submitLabel={t("link.submit")}
      requestForm={requestForm}
    >
      <OfflineLine />
      <FormTextField
        control={form.control}
        name="accountNumber"
        label={t("link.accountNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("licenceLast4")}
      />
      <FormTextField
        control={form.control}
        name="licenceLast4"
        label={t("link.licenceLast4")}
        hint={t("link.licenceLast4Hint")}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
