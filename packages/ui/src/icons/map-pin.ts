import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/map-pin";

export const MapPin = createIcon(Glyph);
