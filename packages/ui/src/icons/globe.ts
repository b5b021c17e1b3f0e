import Glyph from "lucide-react-native/icons/globe";
import { createIcon } from "../utils/create-icon";

export const Globe = createIcon(Glyph);
