import Glyph from "lucide-react-native/icons/lock-open";
import { createIcon } from "../utils/create-icon";

export const LockOpen = createIcon(Glyph);
