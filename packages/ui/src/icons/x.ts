import Glyph from "lucide-react-native/icons/x";
import { createIcon } from "../utils/create-icon";

export const X = createIcon(Glyph);
