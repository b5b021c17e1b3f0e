import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/crop";

export const Crop = createIcon(Glyph);
