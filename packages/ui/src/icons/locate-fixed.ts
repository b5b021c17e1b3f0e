import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/locate-fixed";

export const LocateFixed = createIcon(Glyph);
