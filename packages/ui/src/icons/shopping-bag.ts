import Glyph from "lucide-react-native/icons/shopping-bag";
import { createIcon } from "../utils/create-icon";

export const ShoppingBag = createIcon(Glyph);
