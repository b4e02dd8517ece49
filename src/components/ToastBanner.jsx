import { StyleSheet } from "react-native";
import { effects } from "@assets/theme";
import useAnnouncement from "@hooks/useAnnouncement";
import Banner from "./Banner";

const ToastBanner = ({ text1, isVisible, icon, tint }) => {
  useAnnouncement(isVisible && text1);
  // The library only slides a toast away, where a screen reader still finds it.
  if (!isVisible) return null;
  return (
    <Banner
      role="alert"
      icon={icon}
      tint={tint}
      message={text1}
      style={styles.toast}
      testID="toast"
    />
  );
};

const styles = StyleSheet.create({
  toast: { ...effects.shadow, width: "92%", minHeight: 48 },
});

export default ToastBanner;
