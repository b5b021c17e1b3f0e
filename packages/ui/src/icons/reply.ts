import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/reply";

export const Reply = createIcon(Glyph);
