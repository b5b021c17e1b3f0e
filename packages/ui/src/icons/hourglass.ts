import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/hourglass";

export const Hourglass = createIcon(Glyph);
