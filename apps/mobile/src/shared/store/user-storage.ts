import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";

import type { Encryption } from "@/shared/adapters/encryption";
import { parseJson } from "@/shared/lib/parse-json";

import { RECORD_NAMES, type RecordName, USER_RECORDS, type UserData } from "./user-records";

/** Encrypted per-user records. Operations take effect in the order of the calls. */
export interface UserStorage {
  load: (userId: string) => Promise<UserData>;
  /** Schedules a write. Writes of one record that are still waiting collapse into the last. */
  save: (userId: string, name: RecordName, value: unknown) => void;
  /** Resolves when every scheduled write is on disk, and rejects if one fails. */
  flush: () => Promise<void>;
  remove: (userId: string, names: RecordName[]) => Promise<void>;
}

function getStorageKey(userId: string, name: RecordName): string {
  return `user.${userId}.${name}`;
}

export function createUserStorage(encryption: Encryption): UserStorage {
  const pendingWrites = new Map<string, { version: string; value: unknown }>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function writePendingRecords(): Promise<void> {
    for (const [key, record] of [...pendingWrites]) {
      await AsyncStorage.setItem(key, await encryption.encrypt(JSON.stringify(record)));
      if (pendingWrites.get(key) === record) pendingWrites.delete(key);
    }
  }

  async function readRecord(userId: string, name: RecordName): Promise<unknown> {
    const { version, schema } = USER_RECORDS[name];
    const ciphertext = await AsyncStorage.getItem(getStorageKey(userId, name));
    const plaintext = ciphertext && (await encryption.decrypt(ciphertext));
    const recordSchema = z.object({ version: z.literal(version), value: schema });
    return recordSchema.safeParse(parseJson(plaintext)).data?.value;
  }

  return {
    load: (userId) =>
      runInOrder(async () => {
        const values = await Promise.all(RECORD_NAMES.map((name) => readRecord(userId, name)));
        return Object.fromEntries(RECORD_NAMES.map((name, index) => [name, values[index]]));
      }),

    save: (userId, name, value) => {
      pendingWrites.set(getStorageKey(userId, name), {
        version: USER_RECORDS[name].version,
        value,
      });
      // A failed write stays pending, so the next save or flush repeats it.
      runInOrder(writePendingRecords).catch(() => undefined);
    },

    flush: () => runInOrder(writePendingRecords),

    remove: (userId, names) => {
      const keys = names.map((name) => getStorageKey(userId, name));
      keys.forEach((key) => pendingWrites.delete(key));
      return runInOrder(() => AsyncStorage.multiRemove(keys));
    },
  };
}
