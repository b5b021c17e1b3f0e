import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/croissant";

export const Croissant = createIcon(Glyph);
