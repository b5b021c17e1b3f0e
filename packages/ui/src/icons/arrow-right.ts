import Glyph from "lucide-react-native/icons/arrow-right";
import { createIcon } from "../utils/create-icon";

export const ArrowRight = createIcon(Glyph);
