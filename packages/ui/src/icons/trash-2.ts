import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/trash-2";

export const Trash2 = createIcon(Glyph);
