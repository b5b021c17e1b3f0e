import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/globe";

export const Globe = createIcon(Glyph);
