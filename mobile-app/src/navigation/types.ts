import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AuthParams } from './areas/auth';
import type { DrivingParams } from './areas/driving';
import type { ExamParams } from './areas/exams';
import type { GuideParams } from './areas/guide';
import type { ProgressParams } from './areas/progress';
import type { PsychometricParams } from './areas/psychometric';
import type { StudyParams } from './areas/study';

export type TabParams = Record<'Home' | 'Theory' | 'Practice' | 'Exams' | 'Progress', undefined>;

export type StackParams = AuthParams &
  StudyParams &
  DrivingParams &
  ExamParams &
  GuideParams &
  ProgressParams &
  PsychometricParams & {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    Settings: undefined;
    Paywall: undefined;
  };

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
