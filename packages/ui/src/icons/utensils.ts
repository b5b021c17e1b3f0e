import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/utensils";

export const Utensils = createIcon(Glyph);
