import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {useApplication} from '../hooks/useApplication';
import {BatchDetailScreen} from '../screens/BatchDetailScreen';
import {BatchFormScreen} from '../screens/BatchFormScreen';
import {BurnTestFormScreen} from '../screens/BurnTestFormScreen';
import {CurrencyPickerScreen} from '../screens/CurrencyPickerScreen';
import {MarginInsightsScreen} from '../screens/MarginInsightsScreen';
import {MaterialFormScreen} from '../screens/MaterialFormScreen';
import {MaterialPickerScreen} from '../screens/MaterialPickerScreen';
import {PaywallScreen} from '../screens/PaywallScreen';
import {PhotoViewerScreen} from '../screens/PhotoViewerScreen';
import {RecipeFormScreen} from '../screens/RecipeFormScreen';
import {RecipeItemFormScreen} from '../screens/RecipeItemFormScreen';
import {SafetyNoticeScreen} from '../screens/SafetyNoticeScreen';
import {ScaleAndPriceScreen} from '../screens/ScaleAndPriceScreen';
import {selectIsSafetyAccepted} from '../store/sessionSlice';
import {useAppTheme} from '../theme/useAppTheme';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

// Forms slide up but stay in the stack: a native iOS modal would cover dialogs and menus.
const SLIDE_UP = {animation: 'slide_from_bottom'};

export function RootNavigator() {
  const theme = useAppTheme();
  const {notifications} = useApplication();
  const navigationRef = useNavigationContainerRef();
  const isSafetyAccepted = useSelector(selectIsSafetyAccepted);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && isSafetyAccepted) {
      return notifications.subscribeToPress(batchId => {
        navigationRef.dispatch(
          StackActions.push(ROUTES.batchDetail, {batchId}),
        );
      });
    }
  }, [isReady, isSafetyAccepted, notifications, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isSafetyAccepted && (
          <>
            <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
            <Stack.Screen
              name={ROUTES.scaleAndPrice}
              component={ScaleAndPriceScreen}
            />
            <Stack.Screen
              name={ROUTES.batchDetail}
              component={BatchDetailScreen}
            />
            <Stack.Screen
              name={ROUTES.marginInsights}
              component={MarginInsightsScreen}
            />
            <Stack.Screen
              name={ROUTES.materialPicker}
              component={MaterialPickerScreen}
            />
            <Stack.Screen
              name={ROUTES.currencyPicker}
              component={CurrencyPickerScreen}
            />
            <Stack.Group screenOptions={SLIDE_UP}>
              <Stack.Screen
                name={ROUTES.materialForm}
                component={MaterialFormScreen}
              />
              <Stack.Screen
                name={ROUTES.recipeForm}
                component={RecipeFormScreen}
              />
              <Stack.Screen
                name={ROUTES.recipeItemForm}
                component={RecipeItemFormScreen}
              />
              <Stack.Screen
                name={ROUTES.batchForm}
                component={BatchFormScreen}
              />
              <Stack.Screen
                name={ROUTES.burnTestForm}
                component={BurnTestFormScreen}
              />
              <Stack.Screen
                name={ROUTES.photoViewer}
                component={PhotoViewerScreen}
              />
              <Stack.Screen name={ROUTES.paywall} component={PaywallScreen} />
            </Stack.Group>
          </>
        )}
        <Stack.Screen
          name={ROUTES.safetyNotice}
          component={SafetyNoticeScreen}
          navigationKey={isSafetyAccepted ? 'accepted' : 'firstLaunch'}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
