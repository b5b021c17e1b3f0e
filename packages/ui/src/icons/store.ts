import Glyph from "lucide-react-native/icons/store";
import { createIcon } from "../utils/create-icon";

export const Store = createIcon(Glyph);
