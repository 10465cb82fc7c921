import { act, waitFor } from "@testing-library/react-native";

import { buildAccount } from "../../../test/factories";
import { renderAppHook } from "../../../test/render-app";
import { buildPage, mockApi } from "../../../test/server";
import { useSelectedAccount } from "./use-accounts";

async function renderSelectedAccount(routeAccountId?: string) {
  const accounts = [
    buildAccount({ id: "draft", status: "enrolling" }),
    buildAccount({ id: "first" }),
    buildAccount({ id: "second" }),
  ];
  mockApi("GET /accounts", buildPage(accounts));
  const { result } = await renderAppHook(() => useSelectedAccount(routeAccountId));
  await waitFor(() => expect(result.current.query.isSuccess).toBe(true));
  return result;
}

test("the first account is selected, and a draft enrollment is no account", async () => {
  const result = await renderSelectedAccount();

  expect(result.current.account?.id).toBe("first");
  expect(result.current.accounts).toHaveLength(2);
});

test("a selection survives a restart", async () => {
  const firstRun = await renderSelectedAccount();
  await act(async () => firstRun.current.selectAccount("second"));

  const secondRun = await renderSelectedAccount();

  expect(secondRun.current.account?.id).toBe("second");
});

test("a link to an account that the user no longer has selects no other", async () => {
  const result = await renderSelectedAccount("unlinked");

  expect(result.current.account).toBeUndefined();
});
