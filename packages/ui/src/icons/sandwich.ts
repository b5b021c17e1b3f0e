import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/sandwich";

export const Sandwich = createIcon(Glyph);
