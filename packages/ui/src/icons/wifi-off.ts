import Glyph from "lucide-react-native/icons/wifi-off";
import { createIcon } from "../utils/create-icon";

export const WifiOff = createIcon(Glyph);
