import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/amphora";

export const Amphora = createIcon(Glyph);
