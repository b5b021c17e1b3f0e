import Glyph from "lucide-react-native/icons/calendar-clock";
import { createIcon } from "../utils/create-icon";

export const CalendarClock = createIcon(Glyph);
