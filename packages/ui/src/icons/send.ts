import Glyph from "lucide-react-native/icons/send";
import { createIcon } from "../utils/create-icon";

export const Send = createIcon(Glyph);
