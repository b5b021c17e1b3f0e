import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/banana";

export const Banana = createIcon(Glyph);
