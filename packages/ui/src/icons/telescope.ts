import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/telescope";

export const Telescope = createIcon(Glyph);
