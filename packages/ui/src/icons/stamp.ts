import Glyph from "lucide-react-native/icons/stamp";
import { createIcon } from "../utils/create-icon";

export const Stamp = createIcon(Glyph);
