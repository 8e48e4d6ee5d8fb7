import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { palette } from '../constants/theme';
import { useRegister } from '../context/RegisterContext';
import ContactScreen from '../screens/ContactScreen';
import CustomerFormScreen from '../screens/CustomerFormScreen';
import CustomerScreen from '../screens/CustomerScreen';
import CustomersScreen from '../screens/CustomersScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import GarmentTypesScreen from '../screens/GarmentTypesScreen';
import MeasurementsScreen from '../screens/MeasurementsScreen';
import OrderScreen from '../screens/order/OrderScreen';
import OrderFormScreen from '../screens/orderForm/OrderFormScreen';
import OrdersScreen from '../screens/orders/OrdersScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ShopFormScreen from '../screens/settings/ShopFormScreen';
import { mayAnimate } from '../services/device/feedback';
import ScreenFrame from './ScreenFrame';

const Stack = createStackNavigator();

const FIRST_RUN_SCREENS = { Setup: ShopFormScreen };

const SHOP_SCREENS = {
  Dashboard: DashboardScreen,
  Customers: CustomersScreen,
  Customer: CustomerScreen,
  CustomerForm: CustomerFormScreen,
  Measurements: MeasurementsScreen,
  Orders: OrdersScreen,
  Order: OrderScreen,
  OrderForm: OrderFormScreen,
  Settings: SettingsScreen,
  ShopProfile: ShopFormScreen,
  GarmentTypes: GarmentTypesScreen,
  Contact: ContactScreen,
};

// Without an animation, a detached screen gets display: none. Its list would then measure nothing
// and lose its place.
const UNANIMATED = { animation: 'none', detachPreviousScreen: false };

const screenOptions = () => ({
  headerShown: false,
  cardStyle: { flex: 1, backgroundColor: palette.page },
  ...((Platform.OS === 'web' || !mayAnimate()) && UNANIMATED),
});

const screenLayout = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;

/** Reopens the forms that were being filled in when the app was last killed. */
function openingState(shop, forms) {
  if (forms.length === 0) return undefined;
  return { routes: shop ? [{ name: 'Dashboard' }, ...forms] : forms };
}

export default function ShopStack() {
  const { t, i18n } = useTranslation();
  const { shop, drafts } = useRegister();
  const [initialState] = useState(() => openingState(shop, drafts.restoredRoutes));
  return (
    <NavigationContainer
      direction={i18n.dir()}
      initialState={initialState}
      documentTitle={{ formatter: () => t('app.name') }}
      onStateChange={({ routes }) => drafts.keepOnly(routes.map((route) => route.key))}
    >
      <Stack.Navigator screenOptions={screenOptions} screenLayout={screenLayout}>
        {Object.entries(shop ? SHOP_SCREENS : FIRST_RUN_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
