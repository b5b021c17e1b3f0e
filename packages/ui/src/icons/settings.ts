import Glyph from "lucide-react-native/icons/settings";
import { createIcon } from "../utils/create-icon";

export const Settings = createIcon(Glyph);
