import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import ActionRow from "@components/ActionRow";
import ChoiceRow from "@components/ChoiceRow";
import DeleteAccountRow from "@components/DeleteAccountRow";
import Note from "@components/Note";
import rowStyles from "@components/rowStyles";
import ScreenFrame from "@components/ScreenFrame";
import ScreenHeader from "@components/ScreenHeader";
import SectionHeading from "@components/SectionHeading";
import SwitchRow from "@components/SwitchRow";
import VoiceSettings from "@components/voice/VoiceSettings";
import useAttempt from "@hooks/useAttempt";
import { changePreferences } from "@redux/slices/preferences";
import { signOut } from "@redux/slices/session";

// Each in its own language, so that it can be found from the other.
const LANGUAGES = [
  { value: "en", label: "English" },
  { value: "it", label: "Italiano" },
];
const NOTICES = ["privacy", "ai", "commission"];

const Settings = () => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const preferences = useSelector((state) => state.preferences);
  const email = useSelector((state) => state.session.email);
  const bind = (name) => ({
    label: t(`settings.${name}`),
    value: preferences[name],
    onChange: (value) => attempt(changePreferences({ [name]: value })),
  });

  return (
    <ScreenFrame
      scrolls
      aboveTabs
      header={<ScreenHeader title={t("settings.title")} />}
    >
      <SectionHeading title={t("settings.voice")} />
      <VoiceSettings />

      <SectionHeading title={t("settings.conversation")} />
      <SwitchRow {...bind("readAloud")} testID="read-aloud-default" />
      <SwitchRow {...bind("handsFree")} testID="hands-free-default" />
      <ChoiceRow
        {...bind("uiLanguage")}
        options={LANGUAGES}
        testID="ui-language"
      />

      <SectionHeading title={t("settings.account")} />
      <View accessible style={rowStyles.row}>
        <Text style={[rowStyles.label, styles.whole]}>{t("signIn.email")}</Text>
        <Text selectable style={rowStyles.value}>
          {email}
        </Text>
      </View>
      <ActionRow
        label={t("settings.signOut")}
        onPress={() => attempt(signOut())}
        testID="sign-out"
      />
      <DeleteAccountRow />

      <SectionHeading title={t("settings.about")} />
      {NOTICES.map((notice) => (
        <Note
          key={notice}
          title={t(`notices.${notice}Title`)}
          message={t(`notices.${notice}`)}
        />
      ))}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });

export default Settings;
