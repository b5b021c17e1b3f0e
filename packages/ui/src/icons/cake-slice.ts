import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/cake-slice";

export const CakeSlice = createIcon(Glyph);
