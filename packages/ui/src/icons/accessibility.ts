import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/accessibility";

export const Accessibility = createIcon(Glyph);
