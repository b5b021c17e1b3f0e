import Glyph from "lucide-react-native/icons/chart-column";
import { createIcon } from "../utils/create-icon";

export const ChartColumn = createIcon(Glyph);
