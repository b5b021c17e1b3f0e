import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/zoom-in";

export const ZoomIn = createIcon(Glyph);
