import type { ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { lookUpZipCode } from "@/features/centers";
import { FormTextField } from "@/shared/components";

import type { AddressValues } from "../lib/address-shape";

interface AddressFieldsProps<Values extends AddressValues> {
  form: UseFormReturn<Values, unknown, Values>;
  /** Called by the return key of the last field that needs typing. */
  onSubmitEditing: () => void;
}

/** Street, ZIP code, city and state. The ZIP code fills the last two, which stay editable. */
export function AddressFields<Values extends AddressValues>({
  form,
  onSubmitEditing,
}: AddressFieldsProps<Values>): ReactElement {
  const { t } = useTranslation("address");
  // react-hook-form cannot derive field names from a type parameter.
  const { control, getValues, setFocus, setValue } =
    form as unknown as UseFormReturn<AddressValues>;

  async function changeZipCode(text: string): Promise<void> {
    setValue("postcode", text, { shouldDirty: true, shouldValidate: true });
    // Without the table the client types the city and state.
    const entry = await lookUpZipCode(text).catch(() => null);
    if (!entry || getValues("postcode") !== text) return;
    setValue("city", entry.city, { shouldValidate: true });
    setValue("region", entry.state, { shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="addressLine"
        label={t("street")}
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("postcode")}
      />
      <FormTextField
        control={control}
        name="postcode"
        label={t("zipCode")}
        inputMode="numeric"
        autoComplete="postal-code"
        returnKeyType="next"
        onChangeText={changeZipCode}
        onSubmitEditing={() => (getValues("city") ? onSubmitEditing() : setFocus("city"))}
      />
      <View className="flex-row gap-3">
        <View className="flex-[2]">
          <FormTextField
            control={control}
            name="city"
            label={t("city")}
            textContentType="addressCity"
            autoCapitalize="words"
            returnKeyType="next"
            onSubmitEditing={() => setFocus("region")}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="region"
            label={t("state")}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={onSubmitEditing}
          />
        </View>
      </View>
    </>
  );
}
