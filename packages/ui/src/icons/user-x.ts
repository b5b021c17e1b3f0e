import Glyph from "lucide-react-native/icons/user-x";
import { createIcon } from "../utils/create-icon";

export const UserX = createIcon(Glyph);
