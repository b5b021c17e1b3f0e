import Glyph from "lucide-react-native/icons/ellipsis";
import { createIcon } from "../utils/create-icon";

export const Ellipsis = createIcon(Glyph);
