import Glyph from "lucide-react-native/icons/armchair";
import { createIcon } from "../utils/create-icon";

export const Armchair = createIcon(Glyph);
