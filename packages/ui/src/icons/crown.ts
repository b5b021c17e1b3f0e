import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/crown";

export const Crown = createIcon(Glyph);
