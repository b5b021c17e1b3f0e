import Glyph from "lucide-react-native/icons/heart";
import { createIcon } from "../utils/create-icon";

export const Heart = createIcon(Glyph);
