import { createStackNavigator } from '@react-navigation/stack';
import type { StackParams } from './types';

/** Screens are registered with `getComponent`, so that their code runs when they first open. */
export const Stack = createStackNavigator<StackParams>();
