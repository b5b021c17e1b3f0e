import Glyph from "lucide-react-native/icons/trash-2";
import { createIcon } from "../utils/create-icon";

export const Trash2 = createIcon(Glyph);
