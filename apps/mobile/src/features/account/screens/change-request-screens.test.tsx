import { screen, userEvent } from "@testing-library/react-native";

import { buildChangeRequest, buildProfile } from "../../../../test/account-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildRefusal, mockApi } from "../../../../test/server";
import { DobRequestScreen, NameRequestScreen } from "./change-request-screens";

beforeEach(() => void mockApi("GET /profile", buildProfile()));

test("a date of birth is sent as a plain date", async () => {
  const requests = mockApi("POST /profile/change-requests", buildChangeRequest());
  await renderApp(<DobRequestScreen />);

  await userEvent.paste(screen.getByLabelText("Correct date of birth"), "02031991");
  await press("Send request");

  await screen.findByText("Request sent");
  expect(requests[0]?.body).toEqual({ dob: "1991-02-03", reason: "" });
});

test("a refused request keeps the typed name", async () => {
  mockApi(
    "POST /profile/change-requests",
    buildRefusal(422, "unchanged_value", "Already on file."),
  );
  await renderApp(<NameRequestScreen />);

  await userEvent.paste(screen.getByLabelText("New legal name"), "Jordan Sample");
  await press("Send request");

  expect(await screen.findByText("Already on file.")).toBeOnTheScreen();
  expect(screen.getByLabelText("New legal name")).toHaveDisplayValue("Jordan Sample");
});
