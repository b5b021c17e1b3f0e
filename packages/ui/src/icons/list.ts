import Glyph from "lucide-react-native/icons/list";
import { createIcon } from "../utils/create-icon";

export const ListIcon = createIcon(Glyph);
