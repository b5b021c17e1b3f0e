import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/shell";

export const Shell = createIcon(Glyph);
