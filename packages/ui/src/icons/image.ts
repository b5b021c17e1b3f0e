import Glyph from "lucide-react-native/icons/image";
import { createIcon } from "../utils/create-icon";

export const ImageIcon = createIcon(Glyph);
