import Glyph from "lucide-react-native/icons/user-plus";
import { createIcon } from "../utils/create-icon";

export const UserPlus = createIcon(Glyph);
