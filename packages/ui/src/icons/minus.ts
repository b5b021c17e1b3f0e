import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/minus";

export const Minus = createIcon(Glyph);
