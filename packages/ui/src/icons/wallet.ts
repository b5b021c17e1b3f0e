import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/wallet";

export const Wallet = createIcon(Glyph);
