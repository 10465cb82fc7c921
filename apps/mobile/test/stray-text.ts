import { screen } from "@testing-library/react-native";

type RenderedNode = string | RenderedNode[] | { type: string; children: RenderedNode[] | null };

const strayTexts = new Set<string>();

function findStrayTexts(node: RenderedNode): string[] {
  if (typeof node === "string") return [node];
  if (Array.isArray(node)) return node.flatMap(findStrayTexts);
  return node.type === "Text" ? [] : findStrayTexts(node.children ?? []);
}

/** A string outside `Text` is an error on a phone, but the test renderer and browsers draw it. */
export function recordStrayTexts(): void {
  if (screen.isDetached) return;
  for (const text of findStrayTexts(screen.toJSON() ?? [])) strayTexts.add(text);
}

afterEach(() => {
  const textsOutsideText = [...strayTexts];
  strayTexts.clear();
  expect(textsOutsideText).toEqual([]);
});
