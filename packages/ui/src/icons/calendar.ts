import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/calendar";

export const Calendar = createIcon(Glyph);
