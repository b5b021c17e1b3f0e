import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/briefcase";

export const Briefcase = createIcon(Glyph);
