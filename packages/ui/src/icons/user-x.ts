import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/user-x";

export const UserX = createIcon(Glyph);
