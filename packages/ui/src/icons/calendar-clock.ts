import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/calendar-clock";

export const CalendarClock = createIcon(Glyph);
