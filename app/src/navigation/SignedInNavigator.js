import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useShallow } from 'zustand/react/shallow';
import { useLanguage } from '../hooks/useLanguage';
import { useReadyToasts } from '../screens/board/useReadyToasts';
import { saveSession, sessionCan, useSession } from '../stores/sessionStore';
import { colors } from '../styles/tokens';
import { navigationRef } from './navigationRef';
import { PAGES, TABS } from './routes';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const TAB_OPTIONS = { headerShown: false, animation: 'none' };
const STACK_OPTIONS = { ...TAB_OPTIONS, gestureEnabled: false, cardStyle: { flex: 1 } };
const rememberTab = ({ route }) => ({ focus: () => saveSession({ lastTab: route.name }) });
const drawTabBar = (props) => <TabBar {...props} />;

const tabsFor = (session) =>
  TABS.filter(
    ({ needsTill, rights }) =>
      (session.terminal || !needsTill) && rights.some((right) => sessionCan(session, right)),
  );

const RoleTabs = () => {
  const paired = useSession((session) => Boolean(session.terminal));
  const tabs = useSession(useShallow(tabsFor));
  useReadyToasts(tabs.some(({ name }) => name === 'Orders'));
  if (tabs.length === 0) return null;
  const wanted = paired ? useSession.getState().lastTab : 'Manage';
  const firstTab = tabs.find(({ name }) => name === wanted);
  return (
    <Tab.Navigator
      initialRouteName={firstTab?.name}
      screenOptions={TAB_OPTIONS}
      screenLayout={screenLayout}
      screenListeners={rememberTab}
      tabBar={drawTabBar}
    >
      {tabs.map(({ name, icon, screen }) => (
        <Tab.Screen key={name} name={name} component={screen} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
};

export const SignedInNavigator = () => {
  const { direction } = useLanguage();
  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {PAGES.map(({ name, screen, ...options }) => (
          <Stack.Screen key={name} name={name} component={screen} layout={screenLayout} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
