import Glyph from "lucide-react-native/icons/zoom-out";
import { createIcon } from "../utils/create-icon";

export const ZoomOut = createIcon(Glyph);
