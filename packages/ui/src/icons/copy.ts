import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/copy";

export const Copy = createIcon(Glyph);
