import Glyph from "lucide-react-native/icons/compass";
import { createIcon } from "../utils/create-icon";

export const Compass = createIcon(Glyph);
