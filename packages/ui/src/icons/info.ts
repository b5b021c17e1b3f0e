import Glyph from "lucide-react-native/icons/info";
import { createIcon } from "../utils/create-icon";

export const Info = createIcon(Glyph);
