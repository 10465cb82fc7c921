import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createDeviceFileSharing } from "./file-sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const receipt = {
  fileName: "receipt 1/2.pdf",
  mimeType: "application/pdf",
  content: new Uint8Array([1, 2]),
};

const getTemporaryFile = () => new File(new Directory(Paths.cache, "shared"), "receipt-1-2.pdf");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the share sheet opens with a file that outlasts the sheet", async () => {
  await createDeviceFileSharing().share(receipt);

  expect(shareAsync).toHaveBeenCalledWith(getTemporaryFile().uri, { mimeType: "application/pdf" });
  expect(getTemporaryFile().exists).toBe(true);
});

test("the temporary file is deleted afterward", async () => {
  await createDeviceFileSharing().share(receipt);

  jest.runAllTimers();

  expect(getTemporaryFile().exists).toBe(false);
});

test("a file left by an earlier run is deleted at launch", async () => {
  await createDeviceFileSharing().share(receipt);

  createDeviceFileSharing();

  expect(getTemporaryFile().exists).toBe(false);
});
