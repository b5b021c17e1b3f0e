import Glyph from "lucide-react-native/icons/calendar";
import { createIcon } from "../utils/create-icon";

export const Calendar = createIcon(Glyph);
