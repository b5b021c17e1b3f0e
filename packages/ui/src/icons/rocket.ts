import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/rocket";

export const Rocket = createIcon(Glyph);
