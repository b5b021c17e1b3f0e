import Glyph from "lucide-react-native/icons/chevron-up";
import { createIcon } from "../utils/create-icon";

export const ChevronUp = createIcon(Glyph);
