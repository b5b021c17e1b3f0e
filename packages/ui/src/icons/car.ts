import Glyph from "lucide-react-native/icons/car";
import { createIcon } from "../utils/create-icon";

export const Car = createIcon(Glyph);
