import { Redirect } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { type EnrollmentResult, useGetEnrollmentQuery } from "@/shared/api/generated";
import { useAccounts, useSelectedAccountId } from "@/shared/api/use-accounts";
import { QueryState, Screen, Skeleton, SkeletonGroup } from "@/shared/components";
import { useAppDispatch } from "@/shared/store/hooks";

import { Confirmation } from "../components/confirmation";
import { WizardSteps } from "../components/wizard-steps";
import { clearEnrollmentInput } from "../lib/local-input";
import { ProgramStep } from "../steps/program-step";

export function EnrollmentScreen(): ReactElement {
  const { t } = useTranslation("enrollment");
  const dispatch = useAppDispatch();
  const query = useGetEnrollmentQuery();
  const { accounts } = useAccounts();
  const [, selectAccount] = useSelectedAccountId();
  const [result, setResult] = useState<EnrollmentResult>();
  const [shownDraftId, setShownDraftId] = useState<string>();
  const enrollment = query.data;
  const draft = enrollment?.draft;
  if (draft && draft.accountId !== shownDraftId) setShownDraftId(draft.accountId);
  const submittedId = result?.account.id ?? accounts.find(({ id }) => id === shownDraftId)?.id;

  useEffect(() => {
    if (submittedId) void dispatch(clearEnrollmentInput(submittedId, "submitted"));
  }, [dispatch, submittedId]);

  if (result) return <Confirmation result={result} />;
  if (enrollment && draft) {
    return (
      <WizardSteps
        key={draft.accountId}
        enrollment={enrollment}
        draft={draft}
        onSubmitted={(submitted) => {
          selectAccount(submitted.account.id);
          setResult(submitted);
        }}
      />
    );
  }
  // The submission went through, but its response was lost.
  if (submittedId) return <Redirect href="/home" />;
  if (enrollment) return <ProgramStep />;
  return (
    <Screen title={t("title")}>
      <QueryState query={query} skeleton={<StepSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

function StepSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-7 w-3/4" />
      <Skeleton className="mb-2 h-4 w-1/2" />
      <Skeleton className="h-24" />
      <Skeleton className="h-24" />
      <Skeleton className="h-24" />
    </SkeletonGroup>
  );
}
