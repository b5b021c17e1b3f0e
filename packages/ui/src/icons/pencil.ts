import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/pencil";

export const Pencil = createIcon(Glyph);
