import Glyph from "lucide-react-native/icons/ban";
import { createIcon } from "../utils/create-icon";

export const Ban = createIcon(Glyph);
