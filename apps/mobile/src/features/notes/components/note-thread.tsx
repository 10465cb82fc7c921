import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PushPrompt } from "@/features/inbox";
import { AccountCaption } from "@/shared/accounts/account-caption";
import { createIdempotencyKey } from "@/shared/api/idempotency";
import { buildPagingProps, getKeysetItems } from "@/shared/api/keyset";
import { EmptyState, HelpLine, ListScreen, OfflineLine, QueryState } from "@/shared/components";
import { useOutbox } from "@/shared/store/use-outbox";

import { notesApi } from "../lib/notes-api";
import { buildThread } from "../lib/thread";
import { NoteComposer } from "./note-composer";
import { SentNoteBubble } from "./sent-note-bubble";
import { ThreadSkeleton } from "./thread-skeleton";
import { UnsentNoteBubble } from "./unsent-note-bubble";

// A reply also shows up on a phone that gets no pushes.
const POLLING_OPTIONS = { pollingInterval: 30_000, skipPollingIfUnfocused: true };

interface NoteThreadProps {
  accountId: string;
}

export function NoteThread({ accountId }: NoteThreadProps): ReactElement {
  const { t } = useTranslation("notes");
  const query = notesApi.useNotePagesInfiniteQuery({ accountId }, POLLING_OPTIONS);
  const outbox = useOutbox(notesApi.endpoints.createNote);
  const entries = buildThread(
    getKeysetItems(query.currentData),
    outbox.items.filter(({ args }) => args.noteCreate.accountId === accountId),
  );

  function queueNote(body: string): void {
    outbox.enqueue({ "Idempotency-Key": createIdempotencyKey(), noteCreate: { accountId, body } });
  }

  return (
    <ListScreen
      title={t("title")}
      startsAtBottom
      items={entries}
      getKey={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={(entry) =>
        entry.type === "sent" ? (
          <SentNoteBubble note={entry.note} />
        ) : (
          <UnsentNoteBubble item={entry.item} onRemove={outbox.remove} />
        )
      }
      listHeader={entries.length > 0 && <PushPrompt />}
      empty={
        <QueryState query={query} skeleton={<ThreadSkeleton />}>
          {() => (
            <EmptyState icon={NotebookPen} title={t("empty.title")} message={t("empty.message")}>
              <HelpLine />
            </EmptyState>
          )}
        </QueryState>
      }
      onRefresh={query.refetch}
      {...buildPagingProps(query)}
      footer={
        <>
          <OfflineLine message={t("offline")} />
          <AccountCaption accountId={accountId} />
          <NoteComposer accountId={accountId} onSend={queueNote} />
        </>
      }
    />
  );
}
