import Glyph from "lucide-react-native/icons/bell";
import { createIcon } from "../utils/create-icon";

export const Bell = createIcon(Glyph);
