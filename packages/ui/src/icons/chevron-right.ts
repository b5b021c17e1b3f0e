import Glyph from "lucide-react-native/icons/chevron-right";
import { createIcon } from "../utils/create-icon";

export const ChevronRight = createIcon(Glyph);
