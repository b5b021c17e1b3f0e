import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/trophy";

export const Trophy = createIcon(Glyph);
