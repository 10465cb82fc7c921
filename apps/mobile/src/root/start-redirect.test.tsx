import { screen, waitFor } from "@testing-library/react-native";

import { buildHome } from "../../test/home-factories";
import { renderApp } from "../../test/render-app";
import { buildNetworkFailure, mockApi } from "../../test/server";
import { StartRedirect } from "./start-redirect";

test.each([
  ["a client with an account", buildHome(), "/home"],
  ["a user with no accounts", buildHome([]), "/enroll"],
  ["a client whose request fails", buildNetworkFailure, "/home"],
])("the start for %s", async (_name, reply, expectedPath) => {
  mockApi("GET /home", reply);

  await renderApp(<StartRedirect />);

  await waitFor(() => expect(screen).toHavePathname(expectedPath));
});
