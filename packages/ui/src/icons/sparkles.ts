import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/sparkles";

export const Sparkles = createIcon(Glyph);
