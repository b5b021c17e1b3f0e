import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/coins";

export const Coins = createIcon(Glyph);
