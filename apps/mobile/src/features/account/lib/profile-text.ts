import type { ProfileRead } from "@/shared/api/generated";

/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = "", ...others] = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}

/** Null for a profile without a street, as linking an account leaves it. */
export function formatAddress({ addressLine, city, region, postcode }: ProfileRead): string | null {
  return addressLine && `${addressLine}, ${city}, ${region} ${postcode}`;
}
