import Glyph from "lucide-react-native/icons/map-pin";
import { createIcon } from "../utils/create-icon";

export const MapPin = createIcon(Glyph);
