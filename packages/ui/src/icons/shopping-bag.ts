import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/shopping-bag";

export const ShoppingBag = createIcon(Glyph);
