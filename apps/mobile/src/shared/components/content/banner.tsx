import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Touchable } from "../controls/touchable";
import { type Tone, tones } from "../tones";
import type { Action, IconComponent } from "../types";
import { useAnnouncement } from "../use-announcement";
import { Icon } from "./icon";
import { Text } from "./text";

interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconComponent;
  onPress?: () => void;
  action?: Action;
}

export function Banner({ tone, title, message, icon, onPress, action }: BannerProps): ReactElement {
  const { textTone } = tones[tone];
  const isUrgent = tone === "danger" || tone === "warning";
  const spokenText = [title, message].filter(Boolean).join(". ");
  useAnnouncement(isUrgent ? spokenText : undefined);

  const content = (
    <View
      role={isUrgent ? "alert" : undefined}
      className={`min-h-11 flex-row items-center gap-3 rounded-md px-3.5 py-3 ${tones[tone].className}`}
    >
      {icon && <Icon icon={icon} size={22} tone={textTone} />}
      <View className="flex-1">
        {title ? (
          <Text variant="bodyStrong" tone={textTone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="label" tone={textTone}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Touchable className="-mb-2 min-h-11 justify-center self-start" onPress={action.onPress}>
            <Text variant="bodyStrong" tone={textTone} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} tone={textTone} />}
    </View>
  );

  return onPress ? (
    <Touchable aria-label={spokenText} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
