import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";

import { LockedContext } from "@/shared/lib/locked-context";
import { useRequiredContext } from "@/shared/lib/use-required-context";
import { ThemeScope } from "@/shared/theme";

import { Button } from "../controls/button";
import { PageHeading } from "../layout/page-heading";

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, "ConfirmContext");
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const isLocked = use(LockedContext);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        setRequest({
          ...options,
          onAnswer: (isConfirmed) => {
            setRequest(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && !isLocked && <ConfirmDialog {...request} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmRequest): ReactElement {
  const { t } = useTranslation();

  function cancel(): void {
    onAnswer(false);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <ThemeScope>
        <View className="flex-1 items-center justify-center bg-scrim px-gutter py-16">
          <View className="max-h-full w-full max-w-96 rounded-xl border border-divider bg-surface">
            <ScrollView contentContainerClassName="gap-5 p-6">
              <PageHeading title={title} description={message} />
              <View className="gap-2.5">
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? "danger" : "primary"}
                  onPress={() => {
                    onAnswer(true);
                  }}
                />
                <Button
                  label={cancelLabel ?? t("actions.cancel")}
                  variant="outline"
                  onPress={cancel}
                />
              </View>
            </ScrollView>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
