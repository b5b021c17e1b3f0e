import Glyph from "lucide-react-native/icons/zoom-in";
import { createIcon } from "../utils/create-icon";

export const ZoomIn = createIcon(Glyph);
