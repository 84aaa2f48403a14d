import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useDisplay } from '../hooks/useDisplay';
import { useServices } from '../hooks/useServices';
import { useSheet } from '../hooks/useSheet';
import { usePalette } from '../hooks/useTheme';
import { AccountFormScreen } from '../screens/accounts/AccountFormScreen';
import { AccountNotesScreen } from '../screens/accounts/AccountNotesScreen';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { BillDetailScreen } from '../screens/bills/BillDetailScreen';
import { BillFormScreen } from '../screens/bills/BillFormScreen';
import { BillsScreen } from '../screens/bills/BillsScreen';
import { PaymentFormScreen } from '../screens/bills/PaymentFormScreen';
import { CalculatorScreen } from '../screens/calculator/CalculatorScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ChartsScreen } from '../screens/charts/ChartsScreen';
import { PasscodeFormScreen } from '../screens/passcode/PasscodeFormScreen';
import { RegisterScreen } from '../screens/register/RegisterScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DeleteBackupScreen } from '../screens/sync/DeleteBackupScreen';
import { PasswordResetScreen } from '../screens/sync/PasswordResetScreen';
import { SignInScreen } from '../screens/sync/SignInScreen';
import { SyncAccountScreen } from '../screens/sync/SyncAccountScreen';
import type { RootStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AppNavigator(): ReactNode {
  const { background } = usePalette();
  const { notifications } = useServices();
  const { dismissSheet } = useSheet();
  const isAnimated = useDisplay().animationDurationMs > 0;
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  useEffect(() => {
    if (!isReady) {
      return;
    }
    return notifications.subscribeToPresses(billId => {
      dismissSheet();
      navigationRef.navigate('BillDetail', { billId });
    });
  }, [dismissSheet, isReady, navigationRef, notifications]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      {/* One instance for all screens: a new one would miss a keyboard that is already open. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isAnimated ? 'default' : 'none' }}
        >
          {/* The closing drawer is the transition between its screens. */}
          <Stack.Group screenOptions={{ animation: 'none', gestureEnabled: false }}>
            <Stack.Screen name="Accounts" component={AccountsScreen} />
            <Stack.Screen name="Bills" component={BillsScreen} />
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen name="Charts" component={ChartsScreen} />
            <Stack.Screen name="Calculator" component={CalculatorScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </Stack.Group>
          <Stack.Screen name="Register" component={RegisterScreen} />
          <Stack.Screen name="AccountForm" component={AccountFormScreen} />
          <Stack.Screen name="AccountNotes" component={AccountNotesScreen} />
          <Stack.Screen name="BillDetail" component={BillDetailScreen} />
          <Stack.Screen name="BillForm" component={BillFormScreen} />
          <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="PasscodeForm" component={PasscodeFormScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
          <Stack.Screen name="SyncAccount" component={SyncAccountScreen} />
          <Stack.Screen name="DeleteBackup" component={DeleteBackupScreen} />
        </Stack.Navigator>
      </KeyboardAvoidingView>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
