import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/pizza";

export const Pizza = createIcon(Glyph);
