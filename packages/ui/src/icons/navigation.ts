import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/navigation";

export const Navigation = createIcon(Glyph);
