import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { History, SquarePen } from "@assets/icons";
import Composer from "@components/chat/Composer";
import ExamplePrompts from "@components/chat/ExamplePrompts";
import MessageList from "@components/chat/MessageList";
import QuotaBadge from "@components/chat/QuotaBadge";
import IconButton from "@components/IconButton";
import ScreenFrame from "@components/ScreenFrame";
import ScreenHeader from "@components/ScreenHeader";
import SpeechConsent from "@components/voice/SpeechConsent";
import StopSurface from "@components/voice/StopSurface";
import useChatActions from "@hooks/useChatActions";
import useVoiceLoop from "@hooks/useVoiceLoop";
import routes from "@navigation/routes";
import { selectIsThinking } from "@redux/slices/chat";
import { selectLimitReached } from "@redux/slices/quota";

const Chat = ({ navigation }) => {
  const { t } = useTranslation();
  const voice = useVoiceLoop();
  const { send, retry, startNew } = useChatActions(voice);
  const conversationId = useSelector((state) => state.chat.conversationId);
  const empty = useSelector((state) => state.chat.messages.length === 0);
  const thinking = useSelector(selectIsThinking);
  const online = useSelector((state) => state.network.online);
  const blocked = useSelector(selectLimitReached) || !online;

  const header = (
    <ScreenHeader title={t("chat.title")} badge={<QuotaBadge />}>
      <IconButton
        icon={History}
        label={t("conversations.title")}
        onPress={() => navigation.navigate(routes.conversations)}
        testID="open-conversations"
      />
      <IconButton
        icon={SquarePen}
        label={t("chat.new")}
        onPress={startNew}
        testID="new-conversation"
      />
    </ScreenHeader>
  );

  return (
    <ScreenFrame aboveTabs header={header}>
      <View style={styles.thread} testID="message-list">
        {empty ? (
          <ExamplePrompts disabled={blocked} onChoose={send} />
        ) : (
          <MessageList
            key={conversationId}
            canRetry={online && !thinking}
            onRetry={retry}
          />
        )}
        <StopSurface voice={voice} />
      </View>
      <Composer voice={voice} disabled={blocked} onSend={send} />
      <SpeechConsent voice={voice} />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({ thread: { flex: 1 } });

export default Chat;
