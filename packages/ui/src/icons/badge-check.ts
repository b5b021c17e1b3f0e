import Glyph from "lucide-react-native/icons/badge-check";
import { createIcon } from "../utils/create-icon";

export const BadgeCheck = createIcon(Glyph);
