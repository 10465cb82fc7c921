import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { IconButton, TextField } from "@/shared/components";

import type { OriginSearch } from "../lib/use-origin";

const ZIP_PLUS_FOUR_MASK = [/\d/, /\d/, /\d/, /\d/, /\d/, "-", /\d/, /\d/, /\d/, /\d/];

export function OriginField({ search }: { search: OriginSearch }): ReactElement {
  const { t } = useTranslation("centers");
  const { origin, failure } = search;
  const isZipCodeFailure = failure === "unknownZipCode" || failure === "zipCodesUnavailable";

  function getHint(): string {
    if (search.isLocatingDevice) return t("origin.locating");
    if (failure) return t(`origin.${failure}`);
    if (!origin) return t("origin.prompt");
    return origin.placeName
      ? t("origin.nearPlace", { place: origin.placeName })
      : t("origin.nearDevice");
  }

  return (
    <TextField
      label={t("origin.label")}
      isLabelHidden
      placeholder={t("origin.label")}
      icon={Search}
      value={search.zipCodeText}
      onChangeText={search.changeZipCodeText}
      mask={ZIP_PLUS_FOUR_MASK}
      keyboardType="number-pad"
      autoComplete="postal-code"
      returnKeyType="done"
      selectTextOnFocus
      hint={isZipCodeFailure ? undefined : getHint()}
      error={isZipCodeFailure ? t(`origin.${failure}`) : undefined}
      trailing={
        <IconButton
          icon={LocateFixed}
          label={t("origin.useDevice")}
          tone="primary"
          onPress={() => {
            Keyboard.dismiss();
            search.locateDevice();
          }}
        />
      }
    />
  );
}
