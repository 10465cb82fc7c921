import { type AxiosAdapter, AxiosError } from "axios";
import { useCallback } from "react";

import type { SharedFile } from "@/shared/adapters/file-sharing";
import type { FileUploader, UploadRequest } from "@/shared/adapters/file-uploader";
import { parseJson } from "@/shared/lib/parse-json";
import { useAppDispatch } from "@/shared/store/hooks";
import type { AppThunk } from "@/shared/store/types";

import type { ApiResult } from "./errors";

const DOWNLOAD_TIMEOUT_MS = 120_000;

interface Upload extends Pick<UploadRequest, "fileUri" | "mimeType" | "fields"> {
  path: string;
  idempotencyKey: string;
  onProgress?: UploadRequest["onProgress"];
}

interface Download extends Omit<SharedFile, "content"> {
  path: string;
  params?: object;
}

/**
 * Lets axios send through `fileUploader`, so that its interceptors apply to uploads too. The
 * timeout counts from the last progress event, because a large file on a weak signal is slow.
 */
function createUploadAdapter(fileUploader: FileUploader, upload: Upload): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    const startTimer = () => setTimeout(() => controller.abort(), config.timeout);
    let timer = startTimer();

    try {
      const { status, body } = await fileUploader.upload({
        url: `${config.baseURL}${upload.path}`,
        headers: config.headers.toJSON(true) as Record<string, string>,
        fileUri: upload.fileUri,
        mimeType: upload.mimeType,
        fields: upload.fields,
        signal: controller.signal,
        onProgress: (fraction) => {
          clearTimeout(timer);
          timer = startTimer();
          upload.onProgress?.(fraction);
        },
      });
      return { status, data: body, statusText: "", headers: {}, config };
    } catch (error) {
      throw controller.signal.aborted ? AxiosError.from(error, AxiosError.ETIMEDOUT) : error;
    } finally {
      clearTimeout(timer);
    }
  };
}

export const uploadFile =
  <Data>(upload: Upload): AppThunk<Promise<ApiResult<Data>>> =>
  (_dispatch, _getState, { adapters, http }) =>
    http.send<Data>({
      method: "POST",
      // The uploader sets the content type, which includes its multipart boundary.
      headers: { "Idempotency-Key": upload.idempotencyKey, "Content-Type": false },
      adapter: createUploadAdapter(adapters.fileUploader, upload),
    });

export const shareFile =
  ({ path, params, ...file }: Download): AppThunk<Promise<ApiResult<null>>> =>
  async (_dispatch, _getState, { adapters, http }) => {
    const { data, error } = await http.send<ArrayBuffer>({
      url: path,
      params,
      responseType: "arraybuffer",
      timeout: DOWNLOAD_TIMEOUT_MS,
      transformResponse: (body: ArrayBuffer, _headers, status = 0) =>
        status < 300 ? body : parseJson(new TextDecoder().decode(body)),
    });
    if (error) return { error };

    try {
      await adapters.fileSharing.share({ ...file, content: new Uint8Array(data) });
      return { data: null };
    } catch {
      return { error: { kind: "unexpected" } };
    }
  };

/** Returns a function that downloads an API path and opens the share sheet for it. */
export function useShareFile(): (download: Download) => Promise<ApiResult<null>> {
  const dispatch = useAppDispatch();
  return useCallback((download) => dispatch(shareFile(download)), [dispatch]);
}
