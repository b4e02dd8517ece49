import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { MessageCircle, Settings as Cog, Star } from "@assets/icons";
import Chat from "@screens/Main/Chat";
import Saved from "@screens/Main/Saved";
import Settings from "@screens/Main/Settings";
import NotchedTabBar from "./NotchedTabBar";
import routes from "./routes";

const Tabs = createBottomTabNavigator();
const renderTabBar = (props) => <NotchedTabBar {...props} />;

const TravellerTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen
      name={routes.chat}
      component={Chat}
      options={{ icon: MessageCircle, subject: "chat" }}
    />
    <Tabs.Screen
      name={routes.saved}
      component={Saved}
      options={{ icon: Star, subject: "saved" }}
    />
    <Tabs.Screen
      name={routes.settings}
      component={Settings}
      options={{ icon: Cog, subject: "settings" }}
    />
  </Tabs.Navigator>
);

export default TravellerTabs;
