import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { showSystemScreen } from "@/shared/lib/system-screens";

export type FileSource = "camera" | "library" | "files";

/** It has no size or type, because pickers report those wrongly or not at all. */
export type PickResult =
  { status: "picked"; uri: string; name?: string } | { status: "canceled" } | { status: "denied" };

export interface FilePicker {
  pick: (source: FileSource) => Promise<PickResult>;
  /** The photo that was being taken or chosen when Android ended the app. */
  recoverPick: () => Promise<PickResult>;
  /** Returns the URI of an upright JPEG copy that is at most `maxSide` pixels on each side. */
  resizePhoto: (uri: string, maxSide: number) => Promise<string>;
}

const JPEG_QUALITY = 0.8;

function toPickResult({ assets }: { assets: { uri: string; name?: string }[] | null }): PickResult {
  const asset = assets?.[0];
  return asset ? { status: "picked", uri: asset.uri, name: asset.name } : { status: "canceled" };
}

async function openPicker(source: FileSource): Promise<PickResult> {
  if (source === "files") {
    return toPickResult(await getDocumentAsync({ type: ["application/pdf", "image/*"] }));
  }
  if (source === "library") return toPickResult(await launchImageLibraryAsync());
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? toPickResult(await launchCameraAsync()) : { status: "denied" };
}

export const deviceFilePicker: FilePicker = {
  pick: (source) => showSystemScreen(() => openPicker(source)),

  async recoverPick() {
    const result = (await getPendingResultAsync()) as Partial<ImagePickerResult> | null;
    return toPickResult({ assets: result?.assets ?? null });
  },

  async resizePhoto(uri, maxSide) {
    // Loading applies the EXIF orientation, so these dimensions are those of the upright photo.
    const context = ImageManipulator.manipulate(uri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > maxSide) {
      context.resize(width > height ? { width: maxSide } : { height: maxSide });
    }
    const image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  },
};
