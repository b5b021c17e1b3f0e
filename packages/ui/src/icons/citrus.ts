import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/citrus";

export const Citrus = createIcon(Glyph);
