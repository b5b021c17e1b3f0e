import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/shrimp";

export const Shrimp = createIcon(Glyph);
