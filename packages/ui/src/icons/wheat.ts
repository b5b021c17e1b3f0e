import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/wheat";

export const Wheat = createIcon(Glyph);
