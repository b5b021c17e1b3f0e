import Glyph from "lucide-react-native/icons/download";
import { createIcon } from "../utils/create-icon";

export const Download = createIcon(Glyph);
