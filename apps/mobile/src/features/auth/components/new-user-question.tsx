import { router } from "expo-router";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/shared/api/errors";
import { Banner, Button, EmptyState, HelpLine, Screen } from "@/shared/components";
import type { SubmitResult } from "@/shared/forms";

interface NewUserQuestionProps {
  destination: string;
  onCreate: () => SubmitResult;
}

/** Stops a client from creating a second, empty sign-in with another number or address. */
export function NewUserQuestion({ destination, onCreate }: NewUserQuestionProps): ReactElement {
  const { t } = useTranslation("auth");
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<unknown>();

  function openSignIn(): void {
    router.dismissTo("/welcome");
    router.navigate("/sign-in");
  }

  return (
    <Screen
      footer={
        <>
          {error !== undefined && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t("newUser.create")}
            onPress={async () => setError((await onCreate()).error)}
          />
          <Button variant="secondary" label={t("newUser.signInAnotherWay")} onPress={openSignIn} />
        </>
      }
    >
      <EmptyState
        icon={UserRoundSearch}
        title={t("newUser.title")}
        message={t("newUser.description", { destination })}
      >
        <HelpLine />
      </EmptyState>
    </Screen>
  );
}
