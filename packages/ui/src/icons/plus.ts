import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/plus";

export const Plus = createIcon(Glyph);
