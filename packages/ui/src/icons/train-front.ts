import { createIcon } from "@dish/ui/src/utils/create-icon";
import Glyph from "lucide-react-native/icons/train-front";

export const TrainFront = createIcon(Glyph);
