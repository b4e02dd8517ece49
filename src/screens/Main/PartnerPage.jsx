import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { WebView } from "react-native-webview";
import { ChevronLeft, CircleAlert, ExternalLink, Lock, X } from "@assets/icons";
import { colors, spacing, text } from "@assets/theme";
import EmptyState from "@components/EmptyState";
import IconButton from "@components/IconButton";
import PillButton from "@components/PillButton";
import ScreenFrame from "@components/ScreenFrame";
import Tappable from "@components/Tappable";
import usePartnerBrowser from "@hooks/usePartnerBrowser";

const PartnerPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const browser = usePartnerBrowser(route.params.url);
  const percent = Math.round(browser.progress * 100);

  const header = (
    <View>
      <View style={styles.bar}>
        <IconButton
          icon={X}
          label={t("common.close")}
          onPress={() => navigation.goBack()}
          testID="browser-close"
        />
        <View style={styles.address}>
          <Lock size={14} color={colors.muted} />
          {/* The end of a host says whose site it is, so the start is cut. */}
          <Text numberOfLines={1} ellipsizeMode="head" style={styles.host}>
            {browser.host}
          </Text>
        </View>
      </View>
      <View style={styles.track}>
        {percent < 100 && !browser.failed && (
          <View
            accessible
            role="progressbar"
            aria-label={t("browser.loading")}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.progress, { width: `${Math.max(percent, 5)}%` }]}
          />
        )}
      </View>
    </View>
  );

  return (
    <ScreenFrame header={header}>
      {browser.failed ? (
        <EmptyState
          icon={CircleAlert}
          title={t("browser.failedTitle")}
          message={t("browser.failedMessage")}
        >
          <PillButton
            label={t("common.retry")}
            onPress={browser.retry}
            testID="browser-retry"
          />
        </EmptyState>
      ) : (
        <WebView
          allowsBackForwardNavigationGestures
          {...browser.webViewProps}
          testID="partner-page"
        />
      )}
      <View style={[styles.bar, styles.footer]}>
        <IconButton
          icon={ChevronLeft}
          label={t("browser.back")}
          disabled={!browser.canGoBack}
          onPress={browser.goBack}
          testID="browser-back"
        />
        <Tappable
          role="link"
          aria-label={t("browser.openOutside")}
          onPress={browser.openOutside}
          style={styles.outside}
          testID="browser-open-outside"
        >
          <Text style={styles.host}>{t("browser.openOutside")}</Text>
          <ExternalLink size={18} color={colors.ink} />
        </Tappable>
      </View>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  address: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginRight: 44,
  },
  host: { ...text.label, flexShrink: 1 },
  track: { height: 2, backgroundColor: colors.border },
  progress: { height: 2, backgroundColor: colors.ink },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  outside: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
});

export default PartnerPage;
