import Glyph from "lucide-react-native/icons/crop";
import { createIcon } from "../utils/create-icon";

export const Crop = createIcon(Glyph);
