import type { EnrollmentStep } from "@/shared/api/generated";

export const STEPS = [
  "program",
  "details",
  "location",
  "slot",
  "reminders",
  "forms",
  "documents",
  "training",
  "review",
] as const satisfies EnrollmentStep[];

/** The step `offset` positions from `step`, or undefined beyond either end. */
export function getAdjacentStep(step: EnrollmentStep, offset: 1 | -1): EnrollmentStep | undefined {
  return STEPS[STEPS.indexOf(step) + offset];
}
