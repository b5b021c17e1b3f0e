import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/lock";

export const Lock = createIcon(Glyph);
