import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/flag";

export const Flag = createIcon(Glyph);
