import Glyph from "lucide-react-native/icons/chevron-down";
import { createIcon } from "../utils/create-icon";

export const ChevronDown = createIcon(Glyph);
