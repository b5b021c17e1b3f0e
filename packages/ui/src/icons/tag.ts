import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/tag";

export const Tag = createIcon(Glyph);
