import Glyph from "lucide-react-native/icons/user";
import { createIcon } from "../utils/create-icon";

export const User = createIcon(Glyph);
