import Glyph from "lucide-react-native/icons/train-front";
import { createIcon } from "../utils/create-icon";

export const TrainFront = createIcon(Glyph);
