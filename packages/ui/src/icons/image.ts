import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/image";

export const ImageIcon = createIcon(Glyph);
