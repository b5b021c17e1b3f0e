import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/ham";

export const Ham = createIcon(Glyph);
