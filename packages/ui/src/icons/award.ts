import Glyph from "lucide-react-native/icons/award";
import { createIcon } from "../utils/create-icon";

export const Award = createIcon(Glyph);
