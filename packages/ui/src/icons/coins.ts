import Glyph from "lucide-react-native/icons/coins";
import { createIcon } from "../utils/create-icon";

export const Coins = createIcon(Glyph);
