import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/bookmark";

export const Bookmark = createIcon(Glyph);
