import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/sliders-horizontal";

export const SlidersHorizontal = createIcon(Glyph);
