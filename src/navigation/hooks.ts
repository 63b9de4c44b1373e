import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParams } from './routes';

export type Navigator = NativeStackNavigationProp<RouteParams>;

export const useNavigator = (): Navigator => useNavigation<Navigator>();

/** The parameters of the screen that is being shown. */
export const useParams = <Name extends keyof RouteParams>(): NonNullable<
  RouteParams[Name]
> => (useRoute().params ?? {}) as NonNullable<RouteParams[Name]>;
