import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/arrow-up-right";

export const ArrowUpRight = createIcon(Glyph);
