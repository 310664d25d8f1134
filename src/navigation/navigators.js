import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import TabBar from './TabBar';

export const Stack = createStackNavigator();
export const Tabs = createBottomTabNavigator();

// Each screen draws its own header with the Screen component.
export const stackOptions = { headerShown: false, cardStyle: { flex: 1 } };
export const tabsProps = { screenOptions: { headerShown: false }, tabBar: (props) => <TabBar {...props} /> };
