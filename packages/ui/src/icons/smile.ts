import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/smile";

export const Smile = createIcon(Glyph);
