import Glyph from "lucide-react-native/icons/circle-alert";
import { createIcon } from "../utils/create-icon";

export const CircleAlert = createIcon(Glyph);
