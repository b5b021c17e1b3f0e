import Glyph from "lucide-react-native/icons/eye";
import { createIcon } from "../utils/create-icon";

export const Eye = createIcon(Glyph);
