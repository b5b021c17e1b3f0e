import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/ban";

export const Ban = createIcon(Glyph);
