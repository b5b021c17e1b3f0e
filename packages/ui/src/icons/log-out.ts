import Glyph from "lucide-react-native/icons/log-out";
import { createIcon } from "../utils/create-icon";

export const LogOut = createIcon(Glyph);
