import Glyph from "lucide-react-native/icons/star";
import { createIcon } from "../utils/create-icon";

export const Star = createIcon(Glyph);
