import Glyph from "lucide-react-native/icons/telescope";
import { createIcon } from "../utils/create-icon";

export const Telescope = createIcon(Glyph);
