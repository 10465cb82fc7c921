import { useAppSelector } from "@/shared/store/hooks";

/** False only when the phone reports no network. A weak signal or a server outage is online. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => state.device.isOnline);
}
