import { nanoid } from "@reduxjs/toolkit";
import { useCallback, useMemo } from "react";

import { useAppDispatch, useAppSelector } from "./hooks";
import { itemQueued, itemRemoved, type StoredOutboxItem } from "./outbox-slice";

export type OutboxItem<Args> = Omit<StoredOutboxItem, "args"> & { args: Args };

interface Outbox<Args> {
  /** The unsent items of this endpoint, oldest first. */
  items: OutboxItem<Args>[];
  /** An item with a `replaceKey` supersedes the unsent item that has the same one. */
  enqueue: (args: Args, options?: { replaceKey?: string }) => void;
  remove: (id: string) => void;
}

/** Queues calls of a mutation `endpoint`, which must be safe to receive twice. */
export function useOutbox<Args>(endpoint: {
  name: string;
  Types: { QueryArg: Args };
}): Outbox<Args> {
  const dispatch = useAppDispatch();
  const allItems = useAppSelector((state) => state.outbox);
  const endpointName = endpoint.name;

  return {
    items: useMemo(
      () => allItems.filter((item) => item.endpointName === endpointName) as OutboxItem<Args>[],
      [allItems, endpointName],
    ),
    enqueue: useCallback(
      (args, options) => {
        const item = { id: nanoid(), endpointName, createdAt: new Date().toISOString() };
        dispatch(itemQueued({ ...item, ...options, args: structuredClone(args) }));
      },
      [dispatch, endpointName],
    ),
    remove: useCallback((id) => void dispatch(itemRemoved(id)), [dispatch]),
  };
}
