import Glyph from "lucide-react-native/icons/link";
import { createIcon } from "../utils/create-icon";

export const LinkIcon = createIcon(Glyph);
