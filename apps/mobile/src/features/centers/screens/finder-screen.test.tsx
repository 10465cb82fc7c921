import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Linking } from "react-native";

import { buildCenter } from "../../../../test/centers-factories";
import { buildHome } from "../../../../test/home-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, buildPage, mockApi } from "../../../../test/server";
import { CenterPicker } from "../components/center-picker";
import { FinderScreen } from "./finder-screen";

jest.mock("expo-location");

const UPTOWN = buildCenter();
const ROCKAWAY = buildCenter({
  id: "center-2",
  name: "Rockaway",
  lat: 40.895,
  lng: -74.52,
  services: ["calibrate"],
  openSlotCount: 0,
  earliestSlotAt: null,
});

function setDevicePosition(coords: { latitude: number; longitude: number } | null) {
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted: coords !== null } as Location.LocationPermissionResponse);
  jest
    .mocked(Location.getLastKnownPositionAsync)
    .mockResolvedValue({ coords } as Location.LocationObject);
}

function getCardTitles() {
  return screen.getAllByText(/^\d+ · /).map((title) => title.props.children);
}

beforeEach(() => {
  jest.clearAllMocks();
  setDevicePosition(null);
  mockApi("GET /home", buildHome());
  mockApi("GET /centers", buildPage([UPTOWN, ROCKAWAY]));
});

test("centers are sorted from the device position, which no request carries", async () => {
  const requests = mockApi("GET /centers", buildPage([ROCKAWAY, UPTOWN]));
  setDevicePosition({ latitude: 32.79, longitude: -96.804 });

  await renderApp(<FinderScreen />, { session: null });

  expect(await screen.findByText("2.0 mi")).toBeOnTheScreen();
  expect(getCardTitles()).toEqual(["1 · Uptown", "2 · Rockaway"]);
  expect(requests.map(({ url }) => url.search)).toEqual(["?limit=100"]);
});

test("with location denied, a typed ZIP+4 code sorts the centers", async () => {
  await renderApp(<FinderScreen />, { session: null });
  await screen.findByText(/^Location is off/);

  await userEvent.type(screen.getByLabelText("ZIP code"), "752011234");

  expect(await screen.findByText("Nearest to Dallas, TX")).toBeOnTheScreen();
  expect(await screen.findByText("1 · Uptown")).toBeOnTheScreen();
});

test("a position that cannot be found suggests the ZIP code", async () => {
  setDevicePosition({ latitude: 0, longitude: 0 });
  jest
    .mocked(Location.getLastKnownPositionAsync)
    .mockRejectedValue(new Error("Location services are disabled"));

  await renderApp(<FinderScreen />);

  expect(await screen.findByText(/^We couldn't find your location/)).toBeOnTheScreen();
});

test("an unknown ZIP code is named as the cause", async () => {
  await renderApp(<FinderScreen />);

  await userEvent.type(screen.getByLabelText("ZIP code"), "00000");

  expect(await screen.findByText(/^We don't know that ZIP code/)).toBeOnTheScreen();
});

test("the nearest center is found on any page", async () => {
  mockApi("GET /centers", ({ url }) =>
    url.searchParams.has("cursor") ? buildPage([ROCKAWAY]) : buildPage([UPTOWN], "page-2"),
  );

  await renderApp(<CenterPicker initialZipCode="07837" onSelect={jest.fn()} />);

  expect(await screen.findByText("Nearest to Glasser, NJ")).toBeOnTheScreen();
  expect(await screen.findByText("1 · Rockaway")).toBeOnTheScreen();
});

test("a card shows its open times, with the earliest in the center's zone", async () => {
  mockApi("GET /centers", buildPage([buildCenter({ timeZone: "America/Los_Angeles" })]));

  await renderApp(<FinderScreen />);

  expect(await screen.findByText("14 open times")).toBeOnTheScreen();
  expect(screen.getByText(/^Earliest Jan 14, 7:30\sAM$/)).toBeOnTheScreen();
});

test("pressing a card shows the weekly hours", async () => {
  await renderApp(<FinderScreen />);

  await userEvent.press(await screen.findByText("2 · Uptown"));

  expect(screen.getByText("Mon–Fri")).toBeOnTheScreen();
  expect(screen.getByText(/^8\sAM – 5\sPM$/)).toBeOnTheScreen();
});

test.each([
  ["Call", "tel:+12145550160"],
  ["Directions", "4100%20McKinney%20Ave"],
])("%s hands off to the phone", async (name, expectedUrlPart) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  mockApi("GET /centers", buildPage([UPTOWN]));
  await renderApp(<FinderScreen />);

  await userEvent.press(await screen.findByRole("button", { name }));

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedUrlPart));
});

test("a client books the visit that is due at the selected center", async () => {
  await renderApp(<FinderScreen />);
  await userEvent.press(await screen.findByText("2 · Uptown"));

  await press("Book a visit at Uptown");

  expect(screen).toHavePathname("/book-visit");
  expect(screen).toHaveSearchParams(
    expect.objectContaining({ accountId: "account-1", kind: "calibration", centerId: "center-1" }),
  );
});

test("a center without open times offers no booking", async () => {
  await renderApp(<FinderScreen />);
  await userEvent.press(await screen.findByText("2 · Uptown"));
  await screen.findByText("Book a visit at Uptown");

  await userEvent.press(screen.getByText("1 · Rockaway"));

  expect(screen.queryByText(/^Book a visit/)).toBeNull();
});

test("after a final denial, the location button opens the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
    granted: false,
    canAskAgain: false,
  } as Location.LocationPermissionResponse);
  await renderApp(<FinderScreen />);

  await press("Use my location");

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("a failed load can be retried", async () => {
  mockApi("GET /centers", buildNetworkFailure());
  await renderApp(<FinderScreen />);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  mockApi("GET /centers", buildPage([UPTOWN]));

  await userEvent.press(retryButton);

  expect(await screen.findByText("1 · Uptown")).toBeOnTheScreen();
});

test("offline, a ZIP code still sorts the loaded centers", async () => {
  const { adapters } = await renderApp(<FinderScreen />);
  await screen.findByText("2 · Uptown");
  act(() => adapters.network.setOnline(false));

  await userEvent.type(screen.getByLabelText("ZIP code"), "75201");

  expect(await screen.findByText("1 · Uptown")).toBeOnTheScreen();
});

describe("CenterPicker", () => {
  test("lists only the centers that offer the service", async () => {
    await renderApp(<CenterPicker service="install" onSelect={jest.fn()} />);

    expect(await screen.findAllByRole("radio")).toHaveLength(1);
  });

  test("does not ask for the position when it has a ZIP code", async () => {
    await renderApp(<CenterPicker initialZipCode="75201" onSelect={jest.fn()} />);
    await screen.findByText("Nearest to Dallas, TX");

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("pressing a pin selects its center and moves its card to the top", async () => {
    const irving = buildCenter({ id: "center-3", name: "Irving", lat: 32.837, lng: -96.968 });
    mockApi("GET /centers", buildPage([UPTOWN, irving]));
    const onSelect = jest.fn();
    await renderApp(<CenterPicker initialZipCode="75201" onSelect={onSelect} />);
    fireEvent(await screen.findByLabelText("Map of service centers"), "layout", {
      nativeEvent: { layout: { width: 350, height: 224 } },
    });

    await userEvent.press(await screen.findByRole("button", { name: "Map pin 2, Irving" }));

    expect(onSelect).toHaveBeenCalledWith(irving);
    expect(getCardTitles()).toEqual(["2 · Irving", "1 · Uptown"]);
  });
});
