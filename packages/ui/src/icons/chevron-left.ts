import Glyph from "lucide-react-native/icons/chevron-left";
import { createIcon } from "../utils/create-icon";

export const ChevronLeft = createIcon(Glyph);
