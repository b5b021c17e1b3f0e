import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/link";

export const LinkIcon = createIcon(Glyph);
