import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/shapes";

export const Shapes = createIcon(Glyph);
