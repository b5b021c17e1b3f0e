import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/languages";

export const Languages = createIcon(Glyph);
