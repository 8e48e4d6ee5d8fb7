import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { palette } from '../constants/theme';
import { useRegister } from '../context/RegisterContext';
import { useToast, withoutUndoBar } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import { mayAnimate } from '../services/device/feedback';
import ScreenFrame from './ScreenFrame';

const Stack = createStackNavigator();

// Behind functions, so that each screen's code runs when it is first opened.
const FIRST_RUN_SCREENS = { Setup: () => require('../screens/settings/ShopFormScreen').default };

const SHOP_SCREENS = {
  Dashboard: () => DashboardScreen,
  Customers: () => require('../screens/customers/CustomersScreen').default,
  Customer: () => require('../screens/customers/CustomerScreen').default,
  CustomerForm: () => require('../screens/customers/CustomerFormScreen').default,
  Measurements: () => require('../screens/measurements/MeasurementsScreen').default,
  CorrectMeasurements: () => require('../screens/measurements/CorrectionScreen').default,
  CuttingSlip: () => require('../screens/measurements/CuttingSlipScreen').default,
  Accounts: () => require('../screens/accounts/AccountsScreen').default,
  Month: () => require('../screens/accounts/MonthScreen').default,
  Orders: () => require('../screens/orders/list/OrdersScreen').default,
  Order: () => require('../screens/orders/detail/OrderScreen').default,
  OrderForm: () => require('../screens/orders/form/OrderFormScreen').default,
  Settings: () => require('../screens/settings/SettingsScreen').default,
  ShopProfile: () => require('../screens/settings/ShopFormScreen').default,
  GarmentTypes: () => require('../screens/settings/GarmentTypesScreen').default,
  GarmentFields: () => require('../screens/settings/GarmentFieldsScreen').default,
  EarlierData: () => require('../screens/settings/EarlierDataScreen').default,
  Contact: () => require('../screens/settings/ContactScreen').default,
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
  const { t, direction } = useWords();
  const { shop, drafts } = useRegister();
  const [initialState] = useState(() => openingState(shop, drafts.restoredRoutes));
  const showToast = useToast();
  const depth = useRef(1);

  function follow({ routes }) {
    drafts.keepOnly(routes.map((route) => route.key));
    if (routes.length > depth.current) showToast(withoutUndoBar);
    depth.current = routes.length;
  }

  return (
    <NavigationContainer
      direction={direction}
      initialState={initialState}
      documentTitle={{ formatter: () => t('app.name') }}
      onStateChange={follow}
    >
      <Stack.Navigator screenOptions={screenOptions} screenLayout={screenLayout}>
        {Object.entries(shop ? SHOP_SCREENS : FIRST_RUN_SCREENS).map(([name, load]) => (
          <Stack.Screen key={name} name={name} getComponent={load} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
