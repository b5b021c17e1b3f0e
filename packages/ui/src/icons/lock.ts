import Glyph from "lucide-react-native/icons/lock";
import { createIcon } from "../utils/create-icon";

export const Lock = createIcon(Glyph);
