import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AudioLines, Mic, X } from "@assets/icons";
import { colors, effects, radius, sizes } from "@assets/theme";
import useVoiceHold from "@hooks/useVoiceHold";

const ACTIONS = [{ name: "activate" }];

const MicButton = ({ voice, disabled = false }) => {
  const { t } = useTranslation("voice");
  const listening = useSelector((state) => state.voice.phase === "listening");
  const open = useSelector((state) => state.voice.microphone === "open");
  const off = disabled && !listening;
  const { handlers, pressed, away } = useVoiceHold(voice, off);
  const activate = () => !off && voice.activate();
  const ListeningIcon = away ? X : AudioLines;
  const Icon = listening ? ListeningIcon : Mic;

  return (
    <View
      accessible
      role="button"
      aria-label={t(listening ? "microphone.send" : "microphone.label")}
      aria-disabled={off}
      accessibilityHint={listening ? undefined : t("microphone.hint")}
      // TalkBack, VoiceOver and a browser's keyboard cannot hold a button.
      accessibilityActions={ACTIONS}
      onAccessibilityAction={activate}
      onAccessibilityTap={activate}
      onClick={(event) => event.nativeEvent.detail === 0 && activate()}
      style={[
        styles.button,
        listening && styles.listening,
        open && !away && styles.open,
        listening && away && styles.away,
        pressed && !listening && effects.pressed,
        off && effects.disabled,
      ]}
      testID="mic-button"
      {...handlers}
    >
      <View style={styles.icon}>
        <Icon size={24} color={colors.white} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
    cursor: "pointer",
    touchAction: "none",
    userSelect: "none",
  },
  listening: { backgroundColor: colors.red },
  open: { boxShadow: `0 0 0 6px ${colors.redTint}` },
  away: { backgroundColor: colors.muted },
  // The icon changes mid-touch, and a browser ends a touch with its target.
  icon: { pointerEvents: "none" },
});

export default MicButton;
