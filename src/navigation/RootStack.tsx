import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {coreScreens} from './screens/coreScreens';
import {planScreens} from './screens/planScreens';
import {printerSetupScreens} from './screens/printerSetupScreens';
import {settingsScreens} from './screens/settingsScreens';
import {stockScreens} from './screens/stockScreens';
import {transferScreens} from './screens/transferScreens';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

// `ScreenList` has checked each component against its route's params.
const signedInScreens = Object.entries({
  Tabs: TabNavigator,
  ...coreScreens,
  ...printerSetupScreens,
  ...stockScreens,
  ...settingsScreens,
  ...planScreens,
  ...transferScreens,
}) as [string, ComponentType][];

export function RootStack({isSignedIn}: {isSignedIn: boolean}): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {isSignedIn ? (
        signedInScreens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
