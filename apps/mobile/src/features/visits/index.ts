export { ReminderFields } from "./components/reminder-fields";
export { SlotPicker } from "./components/slot-picker";
export { useDefaultReminders } from "./lib/reminders";
export { useAvailableSlot } from "./lib/use-available-slot";
export { useVisitText } from "./lib/use-visit-text";
export { VISIT_ICONS } from "./lib/visit-kinds";
