import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "../../../../test/render-app";
import { Text } from "../content/text";
import { QueryState } from "./query-state";

async function renderQuery(state: { currentData?: string; error?: unknown }) {
  const refetch = jest.fn();
  await renderApp(
    <QueryState query={{ ...state, isFetching: false, refetch }}>
      {(data) => <Text>{data}</Text>}
    </QueryState>,
  );
  return refetch;
}

test("a query with no result shows a skeleton", async () => {
  await renderQuery({});

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("cached data stays after a failed refetch", async () => {
  await renderQuery({ currentData: "Cached", error: { kind: "timeout" } });

  expect(screen.getByText("Cached")).toBeOnTheScreen();
});

test("an error with no data shows its cause, the help number and a retry", async () => {
  const refetch = await renderQuery({ error: { kind: "timeout" } });

  await userEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /\(800\) 555-0100/ })).toBeOnTheScreen();
  expect(refetch).toHaveBeenCalledTimes(1);
});
