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
import { ActionSheet, Button, ListRow } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import type { UploadTarget } from "../lib/pending-uploads";
import { OTHER_DOC_TYPE } from "../lib/queries";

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
    <View className="gap-2">
      <Button
        label={t("add")}
        icon={Plus}
        isDisabled={!isOnline}
        onPress={() => setIsChoosingType(true)}
      />
      <View>
        <ListRow
          icon={FilePen}
          title={t("links.forms")}
          onPress={() => router.push({ pathname: "/forms", params: { accountId } })}
        />
        <ListRow
          icon={CirclePlay}
          title={t("links.training")}
          onPress={() => router.push({ pathname: "/training", params: { accountId } })}
        />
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
