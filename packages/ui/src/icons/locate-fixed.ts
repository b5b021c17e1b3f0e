import Glyph from "lucide-react-native/icons/locate-fixed";
import { createIcon } from "../utils/create-icon";

export const LocateFixed = createIcon(Glyph);
