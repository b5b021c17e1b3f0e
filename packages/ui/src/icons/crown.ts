import Glyph from "lucide-react-native/icons/crown";
import { createIcon } from "../utils/create-icon";

export const Crown = createIcon(Glyph);
