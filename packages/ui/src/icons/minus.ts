import Glyph from "lucide-react-native/icons/minus";
import { createIcon } from "../utils/create-icon";

export const Minus = createIcon(Glyph);
