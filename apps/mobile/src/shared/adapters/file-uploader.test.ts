import { deviceFileUploader } from "./file-uploader";

const mockUpload = jest.fn();

jest.mock("expo-file-system", () => ({
  UploadType: { MULTIPART: "multipart" },
  File: jest.fn(() => ({ upload: mockUpload })),
}));

const request = {
  url: "https://api.example.com/documents",
  headers: { Authorization: "Bearer token" },
  fileUri: "file:///order.pdf",
  mimeType: "application/pdf",
  fields: { docType: "other" },
  onProgress: jest.fn(),
  signal: new AbortController().signal,
};

test("the file goes as the multipart field named file, with the headers and fields", async () => {
  await deviceFileUploader.upload(request);

  expect(mockUpload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      uploadType: "multipart",
      fieldName: "file",
      headers: request.headers,
      parameters: request.fields,
    }),
  );
});

test("progress is reported as a fraction", async () => {
  mockUpload.mockImplementation((_url, { onProgress }) =>
    onProgress({ bytesSent: 50, totalBytes: 200 }),
  );

  await deviceFileUploader.upload(request);

  expect(request.onProgress).toHaveBeenCalledWith(0.25);
});
