import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/map";

export const MapIcon = createIcon(Glyph);
