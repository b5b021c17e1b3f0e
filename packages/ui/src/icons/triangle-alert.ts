import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/triangle-alert";

export const TriangleAlert = createIcon(Glyph);
