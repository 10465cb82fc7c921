import type { Page } from "@playwright/test";

interface InputCounts {
  tapCount: number;
  typedFieldCount: number;
}

/** Counts taps and typed fields from the next page load on. Typing in a field costs a tap too. */
export async function startCountingInput(page: Page): Promise<InputCounts> {
  const counts = { tapCount: 0, typedFieldCount: 0 };
  await page.exposeFunction("recordInput", (isTypedField: boolean) => {
    counts.tapCount += 1;
    if (isTypedField) counts.typedFieldCount += 1;
  });
  await page.addInitScript(() => {
    const { recordInput } = window as unknown as { recordInput: (isTypedField: boolean) => void };
    const typedFields = new WeakSet<EventTarget>();
    window.addEventListener("pointerdown", () => recordInput(false), true);
    window.addEventListener(
      "input",
      ({ target }) => {
        if (!target || typedFields.has(target)) return;
        typedFields.add(target);
        // Choosing a file in the system picker is a tap.
        recordInput((target as HTMLInputElement).type !== "file");
      },
      true,
    );
  });
  return counts;
}
