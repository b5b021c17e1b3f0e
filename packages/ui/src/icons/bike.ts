import Glyph from "lucide-react-native/icons/bike";
import { createIcon } from "../utils/create-icon";

export const Bike = createIcon(Glyph);
