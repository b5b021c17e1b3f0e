import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/settings";

export const Settings = createIcon(Glyph);
