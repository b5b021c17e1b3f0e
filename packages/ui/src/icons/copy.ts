import Glyph from "lucide-react-native/icons/copy";
import { createIcon } from "../utils/create-icon";

export const Copy = createIcon(Glyph);
