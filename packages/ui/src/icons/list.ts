import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/list";

export const ListIcon = createIcon(Glyph);
