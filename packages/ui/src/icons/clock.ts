import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/clock";

export const Clock = createIcon(Glyph);
