import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/camera";

export const Camera = createIcon(Glyph);
