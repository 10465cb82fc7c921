import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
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
  const sheetRef = useRef<BottomSheetModal>(null);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  useSheetRegistration();
  useAndroidBack(onClose);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={top + 24}
      backdropComponent={SheetBackdrop}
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

/** The library's backdrop closes by gesture, which a screen reader cannot activate. */
function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  // The index runs from -1, closed, to 0, open.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t("actions.close")}
        className="flex-1 bg-scrim"
        onPress={() => close()}
      />
    </Animated.View>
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
