import Glyph from "lucide-react-native/icons/plus";
import { createIcon } from "../utils/create-icon";

export const Plus = createIcon(Glyph);
