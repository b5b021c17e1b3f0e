import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/eye";

export const Eye = createIcon(Glyph);
