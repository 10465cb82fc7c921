import { z } from "zod/v3";

import { type QueryCache, queryCacheSchema } from "@/shared/api/query-cache";

import { draftsSchema } from "./drafts-slice";
import { idempotencyKeysSchema } from "./idempotency-slice";
import { outboxSchema, type StoredOutboxItem } from "./outbox-slice";

/** What is stored for one user. A record that is absent or unreadable is undefined. */
export interface UserData {
  queryCache?: QueryCache;
  selectedAccountId?: string | null;
  drafts?: z.infer<typeof draftsSchema>;
  outbox?: StoredOutboxItem[];
  idempotencyKeys?: z.infer<typeof idempotencyKeysSchema>;
}

/** The user id under which a signed-out phone stores the center list. */
export const GUEST_USER_ID = "guest";

export type RecordName = keyof UserData;

interface RecordDefinition {
  /** A record stored under another version is not read, so migrate unsent input before raising it. */
  version: string;
  schema: z.ZodType;
}

export const USER_RECORDS: Record<RecordName, RecordDefinition> = {
  // This is not the app version: the cache outlasts an update, so new response fields are optional.
  queryCache: { version: "1.0.0", schema: queryCacheSchema },
  selectedAccountId: { version: "1", schema: z.string().nullable() },
  drafts: { version: "1", schema: draftsSchema },
  outbox: { version: "1", schema: outboxSchema },
  idempotencyKeys: { version: "1", schema: idempotencyKeysSchema },
};

export const RECORD_NAMES = Object.keys(USER_RECORDS) as RecordName[];
