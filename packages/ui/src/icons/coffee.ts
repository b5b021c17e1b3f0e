import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/coffee";

export const Coffee = createIcon(Glyph);
