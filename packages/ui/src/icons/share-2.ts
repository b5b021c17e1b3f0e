import Glyph from "lucide-react-native/icons/share-2";
import { createIcon } from "../utils/create-icon";

export const Share2 = createIcon(Glyph);
