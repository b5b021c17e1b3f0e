import Glyph from "lucide-react-native/icons/search";
import { createIcon } from "../utils/create-icon";

export const Search = createIcon(Glyph);
