import type { Directory, File } from "expo-file-system";

export function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
