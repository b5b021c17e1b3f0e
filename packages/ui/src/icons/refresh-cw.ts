import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/refresh-cw";

export const RefreshCw = createIcon(Glyph);
