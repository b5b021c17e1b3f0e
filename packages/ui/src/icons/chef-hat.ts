import Glyph from "lucide-react-native/icons/chef-hat";
import { createIcon } from "../utils/create-icon";

export const ChefHat = createIcon(Glyph);
