import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/chevron-right";

export const ChevronRight = createIcon(Glyph);
