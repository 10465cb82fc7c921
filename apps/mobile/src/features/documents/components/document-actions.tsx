import { router } from "expo-router";
import CirclePlay from "lucide-react-native/icons/circle-play";
import FilePen from "lucide-react-native/icons/file-pen";
import FileText from "lucide-react-native/icons/file-text";
import Paperclip from "lucide-react-native/icons/paperclip";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ChecklistItem } from "@/shared/api/generated";
import { ActionSheet, Button, Text } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import type { UploadTarget } from "../lib/pending-uploads";
import { OTHER_DOC_TYPE } from "../lib/queries";

const LINKS = [
  { name: "forms", icon: FilePen, pathname: "/forms" },
  { name: "training", icon: CirclePlay, pathname: "/training" },
] as const;

interface DocumentActionsProps {
  accountId: string;
  checklist: ChecklistItem[];
  onUpload: (target: UploadTarget) => void;
}

export function DocumentActions({
  accountId,
  checklist,
  onUpload,
}: DocumentActionsProps): ReactElement {
  const { t } = useTranslation("documents");
  const isOnline = useIsOnline();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const documentTypes = [...checklist, { docType: OTHER_DOC_TYPE, title: t("otherType") }];

  return (
    <View className="gap-3">
      <Button
        label={t("add")}
        icon={Plus}
        isDisabled={!isOnline}
        onPress={() => setIsChoosingType(true)}
      />
      {!isOnline && (
        <Text variant="label" tone="secondary" className="text-center">
          {t("needsConnection")}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-3">
        {LINKS.map(({ name, icon, pathname }) => (
          <View key={name} className="grow">
            <Button
              variant="outline"
              size="sm"
              icon={icon}
              label={t(`links.${name}`)}
              onPress={() => router.navigate({ pathname, params: { accountId } })}
            />
          </View>
        ))}
      </View>
      <ActionSheet
        isOpen={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        title={t("chooseType")}
        actions={documentTypes.map(({ docType, title }) => ({
          label: title,
          icon: docType === OTHER_DOC_TYPE ? Paperclip : FileText,
          onPress: () => onUpload({ accountId, docType, title }),
        }))}
      />
    </View>
  );
}
