import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { text } from "@assets/theme";
import ResultCard from "./ResultCard";

const AssistantMessage = ({ message }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.message} testID="assistant-message">
      <Text
        selectable
        lang={message.language}
        accessibilityLanguage={message.language}
        style={text.body}
      >
        {message.text}
      </Text>
      {message.cards.map((card) => (
        <ResultCard key={card.id} card={card} />
      ))}
      {message.cards.length > 0 && (
        <Text style={text.caption}>{t("chat.commission")}</Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ message: { gap: 10 } });

export default AssistantMessage;
