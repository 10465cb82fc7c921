import Check from "lucide-react-native/icons/check";
import FileCheck from "lucide-react-native/icons/file-check";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DocumentRead } from "@/shared/api/generated";
import { Badge, ListRow } from "@/shared/components";

const APPEARANCES = {
  uploaded: { icon: Check, tone: "success" },
  accepted: { icon: FileCheck, tone: "success" },
  rejected: { icon: FileX, tone: "danger" },
  replaced: { icon: FileX, tone: "neutral" },
} as const;

interface DocumentRowProps {
  document: DocumentRead;
  subtitle: string;
  onPress: () => void;
}

export function DocumentRow({ document, subtitle, onPress }: DocumentRowProps): ReactElement {
  const { t } = useTranslation("documents");
  const status = document.isReplaced ? "replaced" : document.status;
  const { icon, tone } = APPEARANCES[status];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={document.title}
      subtitle={subtitle}
      trailing={<Badge label={t(`status.${status}`)} tone={tone} />}
      onPress={onPress}
    />
  );
}
