import Glyph from "lucide-react-native/icons/trophy";
import { createIcon } from "../utils/create-icon";

export const Trophy = createIcon(Glyph);
