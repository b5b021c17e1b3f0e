import Glyph from "lucide-react-native/icons/shield-check";
import { createIcon } from "../utils/create-icon";

export const ShieldCheck = createIcon(Glyph);
