import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/drumstick";

export const Drumstick = createIcon(Glyph);
