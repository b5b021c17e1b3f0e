import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/store";

export const Store = createIcon(Glyph);
