import Glyph from "lucide-react-native/icons/utensils";
import { createIcon } from "../utils/create-icon";

export const Utensils = createIcon(Glyph);
