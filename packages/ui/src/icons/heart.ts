import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/heart";

export const Heart = createIcon(Glyph);
