import Glyph from "lucide-react-native/icons/shapes";
import { createIcon } from "../utils/create-icon";

export const Shapes = createIcon(Glyph);
