import Glyph from "lucide-react-native/icons/calendar-plus";
import { createIcon } from "../utils/create-icon";

export const CalendarPlus = createIcon(Glyph);
