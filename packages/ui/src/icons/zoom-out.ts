import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/zoom-out";

export const ZoomOut = createIcon(Glyph);
