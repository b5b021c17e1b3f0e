import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/wifi-off";

export const WifiOff = createIcon(Glyph);
