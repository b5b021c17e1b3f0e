import Glyph from "lucide-react-native/icons/wallet";
import { createIcon } from "../utils/create-icon";

export const Wallet = createIcon(Glyph);
