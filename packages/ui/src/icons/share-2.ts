import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/share-2";

export const Share2 = createIcon(Glyph);
