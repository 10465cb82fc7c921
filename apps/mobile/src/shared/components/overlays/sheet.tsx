import {
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAndroidBack } from "@/shared/lib/use-android-back";

import { Text } from "../content/text";
import { useBottomInset } from "../layout/use-insets";
import { useSheetRegistration } from "./sheet-provider";

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

export function Sheet({ isOpen, ...props }: PropsWithChildren<SheetProps>): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  children,
}: PropsWithChildren<Omit<SheetProps, "isOpen">>): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheetModal>(null);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  useSheetRegistration();
  useAndroidBack(onClose);

  const renderBackdrop = useCallback(
    () => (
      <Pressable
        role="button"
        aria-label={t("actions.close")}
        className="absolute inset-0 bg-scrim"
        onPress={() => sheetRef.current?.dismiss()}
      />
    ),
    [t],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={top + 24}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => {
        // A sheet that its owner closed reports its dismissal late, after it has unmounted.
        if (sheetRef.current) onClose();
      }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-1 px-gutter"
          style={{ paddingBottom: bottomInset }}
        >
          <Text variant="section">{title}</Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-xl bg-surface" style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-divider" />
    </View>
  );
}
