import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/stamp";

export const Stamp = createIcon(Glyph);
