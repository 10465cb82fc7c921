import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { deviceFilePicker } from "./file-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockPhoto(width: number, height: number) {
  const image = { width, height, saveAsync: async () => ({ uri: "file:///resized.jpg" }) };
  const context = { resize: jest.fn(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

test("a file whose size the Android picker reports as null is still picked", async () => {
  const assets = [{ uri: "file:///order.pdf", size: null }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets } as never);

  expect(await deviceFilePicker.pick("files")).toEqual({ status: "picked", uri: assets[0]?.uri });
});

test("the camera stays closed when its permission is denied", async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as never);

  expect(await deviceFilePicker.pick("camera")).toEqual({ status: "denied" });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([null, { code: "E_FAILED", message: "Failed" }])(
  "a pending result of %j recovers nothing",
  async (result) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

    expect(await deviceFilePicker.recoverPick()).toEqual({ status: "canceled" });
  },
);

test("a large portrait photo is limited by its height", async () => {
  const context = mockPhoto(3000, 4000);

  await deviceFilePicker.resizePhoto("file:///photo.heic", 2400);

  expect(context.resize).toHaveBeenCalledWith({ height: 2400 });
});

test("a small photo is not enlarged", async () => {
  const context = mockPhoto(800, 600);

  await deviceFilePicker.resizePhoto("file:///photo.jpg", 2400);

  expect(context.resize).not.toHaveBeenCalled();
});
