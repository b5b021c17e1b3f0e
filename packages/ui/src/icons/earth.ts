import Glyph from "lucide-react-native/icons/earth";
import { createIcon } from "../utils/create-icon";

export const Earth = createIcon(Glyph);
