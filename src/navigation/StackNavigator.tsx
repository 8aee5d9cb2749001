import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CreateBusinessScreen} from '../screens/auth/CreateBusinessScreen';
import {InvitationsScreen} from '../screens/auth/InvitationsScreen';
import {WriteQueueScreen} from '../screens/writeQueue/WriteQueueScreen';
import type {StackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Stack.Screen name="Invitations" component={InvitationsScreen} />
      <Stack.Screen name="WriteQueue" component={WriteQueueScreen} />
    </Stack.Navigator>
  );
}
