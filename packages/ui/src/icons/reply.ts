import Glyph from "lucide-react-native/icons/reply";
import { createIcon } from "../utils/create-icon";

export const Reply = createIcon(Glyph);
