import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, fonts, spacing, text } from "@assets/theme";
import Tappable from "@components/Tappable";

const TAB_WIDTH = 130;
const EDGE_HEIGHT = 12;

// The bar's top edge, which dips to a point above the active tab.
const edgePath = (activeIndex, width) => {
  const notchStart = (activeIndex + 0.5) * TAB_WIDTH - 40;
  return `M0 0H${notchStart}q28 0 40 9q12 -9 40 -9H${width}V${EDGE_HEIGHT}H0Z`;
};

const NotchedTabBar = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation();
  const width = state.routes.length * TAB_WIDTH;
  return (
    <View>
      <Svg
        aria-hidden
        width="100%"
        height={EDGE_HEIGHT}
        viewBox={`0 0 ${width} ${EDGE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={edgePath(state.index, width)} fill={colors.sky} />
      </Svg>
      <View
        role="tablist"
        style={[
          styles.tabs,
          { paddingBottom: Math.max(insets.bottom, spacing.xs) },
        ]}
      >
        {state.routes.map((route, index) => {
          const { icon: Icon, subject } = descriptors[route.key].options;
          const active = index === state.index;
          const label = t(`${subject}.title`);
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
              testID={`tab-${subject}`}
            >
              <Icon
                size={22}
                color={active ? colors.ink : colors.mutedOnTint}
                fill={active ? colors.white : "none"}
              />
              <Text
                maxFontSizeMultiplier={1.4}
                style={[styles.label, active && styles.activeLabel]}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The overlap hides the seam between the drawn edge and the bar.
  tabs: { flexDirection: "row", marginTop: -1, backgroundColor: colors.sky },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: spacing.xs,
  },
  label: { ...text.caption, color: colors.mutedOnTint },
  activeLabel: { fontFamily: fonts.bold, color: colors.ink },
});

export default NotchedTabBar;
