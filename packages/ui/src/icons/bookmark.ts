import Glyph from "lucide-react-native/icons/bookmark";
import { createIcon } from "../utils/create-icon";

export const Bookmark = createIcon(Glyph);
