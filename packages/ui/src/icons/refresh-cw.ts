import Glyph from "lucide-react-native/icons/refresh-cw";
import { createIcon } from "../utils/create-icon";

export const RefreshCw = createIcon(Glyph);
