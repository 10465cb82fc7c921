import type { DevicePreferences } from "./device-slice";
import { savePreferences } from "./device-thunks";
import { useAppDispatch, useAppSelector } from "./hooks";

interface DevicePreferencesControls extends DevicePreferences {
  setPreferences: (changes: Partial<DevicePreferences>) => void;
}

export function useDevicePreferences(): DevicePreferencesControls {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.device.preferences);

  return { ...preferences, setPreferences: (changes) => void dispatch(savePreferences(changes)) };
}
