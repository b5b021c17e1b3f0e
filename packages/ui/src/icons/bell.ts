import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/bell";

export const Bell = createIcon(Glyph);
