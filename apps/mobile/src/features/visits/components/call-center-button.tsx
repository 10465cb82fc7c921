import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";

import { Button } from "@/shared/components";
import { callPhone, formatPhone } from "@/shared/lib/phone";

export function CallCenterButton({ phone }: { phone: string }): ReactElement {
  return (
    <Button
      variant="secondary"
      icon={Phone}
      label={formatPhone(phone)}
      onPress={() => {
        callPhone(phone);
      }}
    />
  );
}
