import Glyph from "lucide-react-native/icons/rocket";
import { createIcon } from "../utils/create-icon";

export const Rocket = createIcon(Glyph);
