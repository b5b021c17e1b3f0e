import Glyph from "lucide-react-native/icons/smile";
import { createIcon } from "../utils/create-icon";

export const Smile = createIcon(Glyph);
