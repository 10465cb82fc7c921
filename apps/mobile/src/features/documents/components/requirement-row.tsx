import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ChecklistItem } from "@/shared/api/generated";
import { ListRow } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

interface RequirementRowProps {
  item: ChecklistItem;
  onPress: () => void;
}

export function RequirementRow({ item, onPress }: RequirementRowProps): ReactElement {
  const { t } = useTranslation("documents");
  return (
    <ListRow
      icon={Plus}
      title={item.title}
      subtitle={t(item.isRequired ? "required" : "optional")}
      isDisabled={!useIsOnline()}
      onPress={onPress}
    />
  );
}
