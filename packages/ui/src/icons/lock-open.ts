import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/lock-open";

export const LockOpen = createIcon(Glyph);
