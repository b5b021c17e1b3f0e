import Glyph from "lucide-react-native/icons/pencil";
import { createIcon } from "../utils/create-icon";

export const Pencil = createIcon(Glyph);
