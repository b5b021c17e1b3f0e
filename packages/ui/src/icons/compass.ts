import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/compass";

export const Compass = createIcon(Glyph);
