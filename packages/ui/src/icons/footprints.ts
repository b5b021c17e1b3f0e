import Glyph from "lucide-react-native/icons/footprints";
import { createIcon } from "../utils/create-icon";

export const Footprints = createIcon(Glyph);
