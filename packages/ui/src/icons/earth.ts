import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/earth";

export const Earth = createIcon(Glyph);
