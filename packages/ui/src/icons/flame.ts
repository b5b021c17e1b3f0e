import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/flame";

export const Flame = createIcon(Glyph);
