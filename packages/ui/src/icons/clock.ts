import Glyph from "lucide-react-native/icons/clock";
import { createIcon } from "../utils/create-icon";

export const Clock = createIcon(Glyph);
