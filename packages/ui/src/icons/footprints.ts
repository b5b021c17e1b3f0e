import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/footprints";

export const Footprints = createIcon(Glyph);
