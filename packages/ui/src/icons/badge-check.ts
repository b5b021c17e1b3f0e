import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/badge-check";

export const BadgeCheck = createIcon(Glyph);
