import Glyph from "lucide-react-native/icons/gift";
import { createIcon } from "../utils/create-icon";

export const Gift = createIcon(Glyph);
