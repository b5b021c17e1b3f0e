import Glyph from "lucide-react-native/icons/images";
import { createIcon } from "../utils/create-icon";

export const Images = createIcon(Glyph);
