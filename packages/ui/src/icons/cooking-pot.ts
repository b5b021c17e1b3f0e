import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/cooking-pot";

export const CookingPot = createIcon(Glyph);
