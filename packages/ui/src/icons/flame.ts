import Glyph from "lucide-react-native/icons/flame";
import { createIcon } from "../utils/create-icon";

export const Flame = createIcon(Glyph);
