import Glyph from "lucide-react-native/icons/ticket";
import { createIcon } from "../utils/create-icon";

export const Ticket = createIcon(Glyph);
