import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/armchair";

export const Armchair = createIcon(Glyph);
