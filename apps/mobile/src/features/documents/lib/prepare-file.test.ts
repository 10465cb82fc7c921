import { createAdaptersWithPick, MEGABYTE, PICKED_URI } from "../../../../test/documents-factories";
import { prepareFile } from "./prepare-file";

const HEIC_HEADER = "\0\0\0\x18ftypheic";

function prepare(header: string, sizeBytes: number, { canDecode = true } = {}) {
  const adapters = createAdaptersWithPick({ header, sizeBytes });
  if (!canDecode) adapters.filePicker.resizePhoto.mockRejectedValue(new Error("Cannot decode"));
  return prepareFile(PICKED_URI, adapters);
}

test("a 2.5 MB HEIC that its picker converted to 14 MB is resized, then accepted", async () => {
  expect(await prepare("\xff\xd8\xff\xe1", 14 * MEGABYTE)).toMatchObject({
    file: { mimeType: "image/jpeg", sizeBytes: 655_360 },
  });
});

test("a HEIC photo is sent as a resized JPEG", async () => {
  expect(await prepare(HEIC_HEADER, 2.5 * MEGABYTE)).toMatchObject({
    file: { mimeType: "image/jpeg" },
  });
});

test("a HEIC photo that the phone cannot decode is sent as it is", async () => {
  expect(await prepare(HEIC_HEADER, MEGABYTE, { canDecode: false })).toMatchObject({
    file: { uri: PICKED_URI, mimeType: "image/heic" },
  });
});

test("a PNG within the limit is sent as it is", async () => {
  expect(await prepare("\x89PNG\r\n", MEGABYTE)).toMatchObject({ file: { uri: PICKED_URI } });
});

test("a PDF of exactly 10 MB is accepted", async () => {
  expect(await prepare("%PDF-1.4", 10 * MEGABYTE)).toHaveProperty("file");
});

test("a PDF one byte over 10 MB is too large", async () => {
  expect(await prepare("%PDF-1.4", 10 * MEGABYTE + 1)).toEqual({ problem: "tooLarge" });
});

test("a word processor file is unsupported", async () => {
  expect(await prepare("PK\x03\x04", MEGABYTE, { canDecode: false })).toEqual({
    problem: "unsupported",
  });
});
