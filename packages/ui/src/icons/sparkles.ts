import Glyph from "lucide-react-native/icons/sparkles";
import { createIcon } from "../utils/create-icon";

export const Sparkles = createIcon(Glyph);
