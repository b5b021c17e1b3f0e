import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/calendar-plus";

export const CalendarPlus = createIcon(Glyph);
