import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/hamburger";

export const Hamburger = createIcon(Glyph);
