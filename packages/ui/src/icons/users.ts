import Glyph from "lucide-react-native/icons/users";
import { createIcon } from "../utils/create-icon";

export const Users = createIcon(Glyph);
