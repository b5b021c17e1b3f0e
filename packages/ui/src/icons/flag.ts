import Glyph from "lucide-react-native/icons/flag";
import { createIcon } from "../utils/create-icon";

export const Flag = createIcon(Glyph);
