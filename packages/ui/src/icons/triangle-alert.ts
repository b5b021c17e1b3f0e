import Glyph from "lucide-react-native/icons/triangle-alert";
import { createIcon } from "../utils/create-icon";

export const TriangleAlert = createIcon(Glyph);
