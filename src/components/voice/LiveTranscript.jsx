import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text } from "react-native";
import { useSelector } from "react-redux";
import { colors, radius, sizes, spacing, text } from "@assets/theme";

const LiveTranscript = () => {
  const { t } = useTranslation("voice");
  const transcript = useSelector((state) => state.voice.transcript);
  const open = useSelector((state) => state.voice.microphone === "open");
  const scroller = useRef(null);

  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={() => scroller.current?.scrollToEnd()}
      style={styles.field}
      contentContainerStyle={styles.content}
    >
      <Text
        style={[text.body, !transcript && styles.waiting]}
        testID="live-transcript"
      >
        {transcript || t(open ? "transcript.ready" : "transcript.wait")}
      </Text>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: sizes.control,
    maxHeight: 120,
    borderRadius: radius.field,
    backgroundColor: colors.sky,
  },
  content: { padding: spacing.gutter },
  waiting: { color: colors.mutedOnTint },
});

export default LiveTranscript;
