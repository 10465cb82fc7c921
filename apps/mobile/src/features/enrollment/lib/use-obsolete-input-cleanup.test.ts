import { act, waitFor } from "@testing-library/react-native";

import { api } from "@/shared/api/generated";
import { draftSaved } from "@/shared/store/drafts-slice";

import { buildForm } from "../../../../test/form-factories";
import { renderAppHook } from "../../../../test/render-app";
import { buildNetworkFailure, buildPage, buildRefusal, mockApi } from "../../../../test/server";
import { DETAILS_DRAFT_KEY } from "./local-input";
import { useObsoleteInputCleanup } from "./use-obsolete-input-cleanup";

const FORM_DRAFT_KEY = "form:draft-1:form-1";

/** Saves a draft offline, reconnects, and returns the keys of the drafts that remain. */
async function listKeysAfterCleanup(key: string): Promise<string[]> {
  const { adapters, store } = await renderAppHook(useObsoleteInputCleanup);
  act(() => adapters.network.setOnline(false));
  act(() => void store.dispatch(draftSaved({ key, value: { signature: "Jo" } })));

  act(() => adapters.network.setOnline(true));
  await waitFor(() => expect(store.getState().api.queries).not.toEqual({}));
  await act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())));
  return Object.keys(store.getState().drafts);
}

test("details of an enrollment that another phone finished are removed", async () => {
  mockApi("GET /enrollment", { draft: null });

  expect(await listKeysAfterCleanup(DETAILS_DRAFT_KEY)).toEqual([]);
});

test.each([
  ["the enrollment is unfinished", { draft: { accountId: "draft-1" } }],
  ["the server is unreachable", buildNetworkFailure()],
])("details are kept while %s", async (_condition, reply) => {
  mockApi("GET /enrollment", reply);

  expect(await listKeysAfterCleanup(DETAILS_DRAFT_KEY)).toEqual([DETAILS_DRAFT_KEY]);
});

test.each([
  ["the form is final", buildPage([buildForm({ isEditable: false })])],
  ["the account was discarded", buildRefusal(404, "not_found", "We could not find that.")],
  ["the server has its answers", buildPage([buildForm({ answers: { signature: "Jo" } })])],
])("a form draft is removed once %s", async (_condition, reply) => {
  mockApi("GET /forms", reply);

  expect(await listKeysAfterCleanup(FORM_DRAFT_KEY)).toEqual([]);
});

test.each([
  ["the server lacks its answers", buildPage([buildForm()])],
  ["the server is unreachable", buildNetworkFailure()],
])("a form draft is kept while %s", async (_condition, reply) => {
  mockApi("GET /forms", reply);

  expect(await listKeysAfterCleanup(FORM_DRAFT_KEY)).toEqual([FORM_DRAFT_KEY]);
});
