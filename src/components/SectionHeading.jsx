import { StyleSheet, Text } from "react-native";
import { spacing, text } from "@assets/theme";

const SectionHeading = ({ title }) => (
  <Text role="heading" aria-level={2} style={styles.heading}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  heading: { ...text.heading, paddingTop: spacing.md, paddingBottom: 2 },
});

export default SectionHeading;
