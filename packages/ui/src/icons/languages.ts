import Glyph from "lucide-react-native/icons/languages";
import { createIcon } from "../utils/create-icon";

export const Languages = createIcon(Glyph);
