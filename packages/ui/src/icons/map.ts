import Glyph from "lucide-react-native/icons/map";
import { createIcon } from "../utils/create-icon";

export const MapIcon = createIcon(Glyph);
