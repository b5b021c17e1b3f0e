import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/circle-user";

export const CircleUser = createIcon(Glyph);
