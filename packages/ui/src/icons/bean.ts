import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/bean";

export const Bean = createIcon(Glyph);
