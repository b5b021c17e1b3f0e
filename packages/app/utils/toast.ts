export { toast } from "sonner-native";
