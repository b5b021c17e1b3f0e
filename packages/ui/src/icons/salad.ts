import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/salad";

export const Salad = createIcon(Glyph);
