import Glyph from "lucide-react-native/icons/briefcase";
import { createIcon } from "../utils/create-icon";

export const Briefcase = createIcon(Glyph);
