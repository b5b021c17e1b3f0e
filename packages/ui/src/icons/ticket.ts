import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/ticket";

export const Ticket = createIcon(Glyph);
