import { Asset } from "expo-asset";
import { fetch } from "expo/fetch";

export async function readAssetText(assetModule: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  const response = await fetch(localUri ?? uri);
  if (!response.ok) throw new Error(`Reading asset ${uri} failed with status ${response.status}`);
  return response.text();
}
