import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/grape";

export const Grape = createIcon(Glyph);
