import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/fish";

export const Fish = createIcon(Glyph);
