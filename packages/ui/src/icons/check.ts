import Glyph from "lucide-react-native/icons/check";
import { createIcon } from "../utils/create-icon";

export const Check = createIcon(Glyph);
