import Glyph from "lucide-react-native/icons/arrow-left";
import { createIcon } from "../utils/create-icon";

export const ArrowLeft = createIcon(Glyph);
