import Glyph from "lucide-react-native/icons/circle-user";
import { createIcon } from "../utils/create-icon";

export const CircleUser = createIcon(Glyph);
