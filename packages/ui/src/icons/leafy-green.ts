import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/leafy-green";

export const LeafyGreen = createIcon(Glyph);
