import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/chef-hat";

export const ChefHat = createIcon(Glyph);
