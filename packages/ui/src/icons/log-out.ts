import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/log-out";

export const LogOut = createIcon(Glyph);
