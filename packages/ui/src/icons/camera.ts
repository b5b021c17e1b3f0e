import Glyph from "lucide-react-native/icons/camera";
import { createIcon } from "../utils/create-icon";

export const Camera = createIcon(Glyph);
