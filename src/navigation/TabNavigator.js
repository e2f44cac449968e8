import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ROUTES} from '../constants/routes';
import {BatchesScreen} from '../screens/BatchesScreen';
import {MaterialsScreen} from '../screens/MaterialsScreen';
import {RecipesScreen} from '../screens/RecipesScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name={ROUTES.materials} component={MaterialsScreen} />
      <Tabs.Screen name={ROUTES.recipes} component={RecipesScreen} />
      <Tabs.Screen name={ROUTES.batches} component={BatchesScreen} />
      <Tabs.Screen name={ROUTES.settings} component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
