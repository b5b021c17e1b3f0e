import Glyph from "lucide-react-native/icons/circle-minus";
import { createIcon } from "../utils/create-icon";

export const CircleMinus = createIcon(Glyph);
