import Glyph from "lucide-react-native/icons/arrow-up-right";
import { createIcon } from "../utils/create-icon";

export const ArrowUpRight = createIcon(Glyph);
