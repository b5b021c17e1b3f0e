import Glyph from "lucide-react-native/icons/hourglass";
import { createIcon } from "../utils/create-icon";

export const Hourglass = createIcon(Glyph);
