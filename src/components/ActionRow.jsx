import { Text, View } from "react-native";
import { ChevronRight } from "@assets/icons";
import { colors } from "@assets/theme";
import rowStyles from "./rowStyles";
import Tappable from "./Tappable";

const ActionRow = ({ label, value, color = colors.ink, ...props }) => (
  <Tappable
    aria-label={value ? `${label}, ${value}` : label}
    style={rowStyles.row}
    {...props}
  >
    <Text style={[rowStyles.label, { color }]}>{label}</Text>
    {value ? <Text style={rowStyles.value}>{value}</Text> : null}
    <View>
      <ChevronRight size={18} color={colors.muted} />
    </View>
  </Tappable>
);

export default ActionRow;
