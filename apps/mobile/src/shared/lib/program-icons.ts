import CarFront from "lucide-react-native/icons/car-front";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Wind from "lucide-react-native/icons/wind";

export const PROGRAM_ICONS = { interlock: CarFront, mobile: Wind, checkin: ClipboardCheck };
