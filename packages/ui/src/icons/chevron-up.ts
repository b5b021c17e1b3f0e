import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/chevron-up";

export const ChevronUp = createIcon(Glyph);
