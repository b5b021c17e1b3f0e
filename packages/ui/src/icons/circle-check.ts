import Glyph from "lucide-react-native/icons/circle-check";
import { createIcon } from "../utils/create-icon";

export const CircleCheck = createIcon(Glyph);
