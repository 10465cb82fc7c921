import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../content/icon";
import { Text } from "../content/text";
import { useAnnouncement } from "../use-announcement";

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The visible label above an input, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="labelStrong" tone="secondary" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {hint && !error ? (
        <Text variant="label" tone="secondary">
          {hint}
        </Text>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={15} tone="danger" />
      <Text variant="label" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export function getInputBoxClassName(isFocused: boolean, error: string | undefined): string {
  const background = isFocused ? "bg-primary-soft" : "bg-muted";
  const border = isFocused ? "border-primary" : "border-transparent";
  return `min-h-14 border ${background} ${error ? "border-danger" : border}`;
}
