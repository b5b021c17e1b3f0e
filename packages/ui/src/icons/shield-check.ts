import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/shield-check";

export const ShieldCheck = createIcon(Glyph);
