import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Trip: undefined;
  Faults: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  AssignmentCheck: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TripHistory: undefined;
  TripDetail: { tripId: string };
  FaultDetail: { faultId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// React Navigation types `useNavigation()` through this declaration.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
