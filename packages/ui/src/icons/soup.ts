import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/soup";

export const Soup = createIcon(Glyph);
