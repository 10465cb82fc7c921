import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { AddressFields, buildAddressShape } from "@/features/address";
import { type ProfileRead, useUpdateProfileMutation } from "@/shared/api/generated";
import { FormScreen, useRequestForm } from "@/shared/forms";

import { ProfileQueryState } from "../components/profile-query-state";
import { useConfirmDiscard } from "../lib/use-confirm-discard";
import { useFinishEdit } from "../lib/use-finish-edit";

export function AddressScreen(): ReactElement {
  return <ProfileQueryState>{(profile) => <AddressForm profile={profile} />}</ProfileQueryState>;
}

function AddressForm({ profile }: { profile: ProfileRead }): ReactElement {
  const { t } = useTranslation("account");
  const { t: commonT } = useTranslation();
  const [updateProfile] = useUpdateProfileMutation();
  const finishEdit = useFinishEdit();
  const requestForm = useRequestForm({
    schema: z.object(buildAddressShape(commonT)),
    defaultValues: {
      addressLine: profile.addressLine ?? "",
      postcode: profile.postcode ?? "",
      city: profile.city ?? "",
      region: profile.region ?? "",
    },
    onSubmit: (addressUpdate) => finishEdit(updateProfile({ addressUpdate }), t("address.saved")),
  });
  useConfirmDiscard(requestForm.form.control);

  return (
    <FormScreen
      title={t("address.title")}
      description={t("address.description")}
      submitLabel={commonT("actions.save")}
      requestForm={requestForm}
    >
      <AddressFields form={requestForm.form} onSubmitEditing={requestForm.submit} />
    </FormScreen>
  );
}
