import Glyph from "lucide-react-native/icons/navigation";
import { createIcon } from "../utils/create-icon";

export const Navigation = createIcon(Glyph);
