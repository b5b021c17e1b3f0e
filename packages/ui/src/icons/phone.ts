import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/phone";

export const Phone = createIcon(Glyph);
