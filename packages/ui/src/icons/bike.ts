import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/bike";

export const Bike = createIcon(Glyph);
