import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/ellipsis";

export const Ellipsis = createIcon(Glyph);
